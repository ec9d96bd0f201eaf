import { texts } from './texts';

export const addPlace = texts(
  {
    title: 'Add place',
    lead: 'Add the home, shop or office that you rented, then review it.',
    signIn: 'Sign in to add a place and review it.',
    address: 'Address',
    addressHint: 'Street, door number and building name',
    floor: 'Floor',
    unit: 'Unit',
    unitHint: 'Everyone can see the floor and unit. Leave them out if they would point to you.',
    next: 'Continue to the map',
    pinTitle: 'Is the pin in the right place?',
    pinHelp: 'Drag the pin, or tap the map, to put it on the building.',
    pinStreet: 'We found the street. Drag the pin, or tap the map, to put it on the building.',
    pinFar:
      'The pin is {{kilometres, number}} km from the centre of {{county}}. Check the pin and the county.',
    pinCoarse: 'We only know the area. Move the pin to the building, or confirm it as approximate.',
    noMap: 'The map is not available here, so the place will be marked as approximate.',
    map: 'Map for placing the pin',
    pin: 'The pin',
    confirm: 'Confirm pin',
    confirmApproximate: 'Confirm as approximate',
    samePlace: 'Is this the same place?',
    nearby: 'Places within {{metres}} m',
    nearbyHelp: 'If yours is here, choose it, so that its reviews stay together.',
    different: 'No, add a new place',
  },
  {
    title: 'Yer ekle',
    lead: 'Kiraladığınız konutu, iş yerini ya da ofisi ekleyin, ardından yorumunuzu yazın.',
    signIn: 'Yer eklemek ve yorum yazmak için giriş yapın.',
    address: 'Adres',
    addressHint: 'Sokak, kapı numarası ve bina adı',
    floor: 'Kat',
    unit: 'Daire',
    unitHint:
      'Kat ve daireyi herkes görür. Kim olduğunuzun anlaşılmasını istemiyorsanız boş bırakın.',
    next: 'Haritaya geç',
    pinTitle: 'İşaret doğru yerde mi?',
    pinHelp: 'İşareti sürükleyerek ya da haritaya dokunarak binanın üzerine getirin.',
    pinStreet:
      'Sokağı bulduk. İşareti sürükleyerek ya da haritaya dokunarak binanın üzerine getirin.',
    pinFar:
      'İşaret, {{county}} ilçesinin merkezine {{kilometres, number}} km uzakta. İşareti ve ilçeyi kontrol edin.',
    pinCoarse:
      'Yalnızca bölgeyi bulabildik. İşareti binaya taşıyın ya da yaklaşık konum olarak onaylayın.',
    noMap: 'Harita burada açılamıyor; konum yaklaşık olarak kaydedilecek.',
    map: 'Konum seçme haritası',
    pin: 'Konum işareti',
    confirm: 'Konumu onayla',
    confirmApproximate: 'Yaklaşık konumla onayla',
    samePlace: 'Burası aynı yer mi?',
    nearby: '{{metres}} m içindeki yerler',
    nearbyHelp: 'Sizinki listedeyse onu seçin; böylece yorumlar bir arada kalır.',
    different: 'Hayır, yeni yer ekle',
  },
);
