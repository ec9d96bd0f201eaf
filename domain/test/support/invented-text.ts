/** Sentences, each a row of slots with their choices. A small vocabulary makes chance likeness common. */
const TOPICS = [
  'Ev sahibi|Mülk sahibi|Sahibi|Emlakçı / arızalarla|tamiratla|sorunlarla|şikâyetlerimizle / hemen|geç de olsa|haftalar sonra|isteksizce / ilgilendi|ilgileniyor|uğraştı',
  'Kışın|Soğuk havalarda|Ocak ayında|Geceleri / salon|yatak odası|arka taraf|evin tamamı / çok|biraz|epey|gayet / sıcak oluyor|serin kalıyor|zor ısınıyor|ılık',
  'Banyoda|Mutfakta|Tavanda|Pencere kenarında / ilk yıl|yağmurdan sonra|ara sıra|taşındığımızda / küf|rutubet|kabarma|sızıntı / vardı|gördük|çıktı|yoktu',
  'Aidat|Ortak gider|Yakıt parası|Apartman masrafı / çevreye göre|verilen hizmete göre|bize göre|geçen seneye kıyasla / yüksek|makul|düşük sayılır|fazla geldi',
  'Metroya|Durağa|Markete|Okula|Sahile / yürüyerek|bisikletle|yokuş inerek|ara sokaktan / beş|on|on beş|yirmi / dakika sürüyor|dakikada varılıyor|dakika var',
  'Çıkarken|Taşınınca|Anahtarı verince|Sözleşme bitince / depozitoyu|güvence bedelini|paramızı / eksiksiz|kesintiyle|iki ay sonra|zar zor / aldık|geri verdiler|alabildik',
  'Üst kat|Yan daire|Komşular|Alttaki dükkân / hafta sonu|akşamları|sabah erken|genelde / sessiz|gürültü yapıyor|saygılı|kalabalık oluyor',
  'Yenilemede|İkinci yıl|Geçen yaz|Son dönemde / zam|kira artışı|istenen fark / yasal sınırda|beklediğimizden fazla|pazarlıkla makul|enflasyonun altında / oldu|kaldı|çıktı',
  'Asansör|Hidrofor|Kombi|Diyafon|Otomat / yılda bir|sık sık|bir kere|bayramda / bozuldu|bakıma girdi|yenilendi|arıza verdi',
  'Sokakta|Bina önünde|Arka bahçede|Civarda / park yeri bulmak|araba bırakmak|taksi çevirmek / akşam|gündüz|pazar günü|her saat / kolay|zor|şans işi|dert',
  'Ailece|Öğrenciyken|Tek başıma|Eşimle / burada|bu dairede|bu evde / iki yıl|uzun süre|bir dönem|üç kış / kalındı|oturuldu|geçti',
  'Balkon|Mutfak|Küçük oda|Antre / fotoğraftakinden|sandığımızdan|benzerlerinden / daha geniş|daha dar|aydınlık|karanlık',
].map((topic) => topic.split(' / ').map((slot) => slot.split('|')));

export function inventedText({ between, pick }) {
  const left = [...TOPICS];
  const sentence = () => left.splice(between(0, left.length - 1), 1)[0].map((slot) => pick(slot));
  return Array.from({ length: between(3, 7) }, () => `${sentence().join(' ')}.`).join(' ');
}
