import type { CountedFact, FactAnswer, FactName, Size } from '@rental/domain';
import { texts } from './texts';

/** `good` and `bad` are a chip's words. */
type FactTexts = {
  [Name in FactName]: Name extends CountedFact
    ? { name: string; good: string; bad: string }
    : { name: string };
};

export const facts = texts<FactTexts>(
  {
    dues: { name: 'Monthly dues' },
    firstRent: { name: 'First rent' },
    deposit: {
      name: 'Deposit returned',
      good: 'Deposit returned',
      bad: 'Deposit not returned in full',
    },
    repairs: { name: 'Repairs handled', good: 'Repairs handled', bad: 'Repairs not handled' },
    pressure: { name: 'Pressure to leave', good: 'No pressure to leave', bad: 'Pressure to leave' },
    damp: { name: 'Damp', good: 'No damp', bad: 'Damp' },
    noise: { name: 'Noise', good: 'No noise', bad: 'Noise' },
    pests: { name: 'Pests', good: 'No pests', bad: 'Pests' },
    heating: { name: 'Heating' },
    withholding: { name: 'Rent and withholding tax' },
    keyMoney: { name: 'Key money', good: 'No key money', bad: 'Key money asked' },
    footTraffic: { name: 'Foot traffic' },
    parking: { name: 'Easy parking', good: 'Easy parking', bad: 'Hard to park' },
    rooms: { name: 'Rooms' },
    floorArea: { name: 'Floor area' },
    riseAboveCeiling: {
      name: 'Rise above the ceiling',
      good: 'Rises within the ceiling',
      bad: 'Rise above the ceiling',
    },
    liftTrouble: { name: 'Lift trouble', good: 'No lift trouble', bad: 'Lift trouble' },
    flue: { name: 'Has a flue', good: 'Has a flue', bad: 'No flue' },
    licence: {
      name: 'Business licence granted',
      good: 'Licence granted',
      bad: 'Licence not granted',
    },
    buildingAge: { name: 'Built, as tenants report it' },
    urbanRenewal: {
      name: 'Talk of urban renewal',
      good: 'No talk of urban renewal',
      bad: 'Talk of urban renewal',
    },
    rentAgain: { name: 'Would rent again', good: 'Would rent again', bad: 'Would not rent again' },
  },
  {
    dues: { name: 'Aylık aidat' },
    firstRent: { name: 'İlk kira' },
    deposit: {
      name: 'Depozito iadesi',
      good: 'Depozito iade edildi',
      bad: 'Depozito tam iade edilmedi',
    },
    repairs: {
      name: 'Tamiratlar yapıldı',
      good: 'Tamiratlar yapıldı',
      bad: 'Tamiratlar yapılmadı',
    },
    pressure: { name: 'Tahliye baskısı', good: 'Tahliye baskısı yok', bad: 'Tahliye baskısı' },
    damp: { name: 'Rutubet', good: 'Rutubet yok', bad: 'Rutubet' },
    noise: { name: 'Gürültü', good: 'Gürültü yok', bad: 'Gürültü' },
    pests: { name: 'Haşere', good: 'Haşere yok', bad: 'Haşere' },
    heating: { name: 'Isınma' },
    withholding: { name: 'Kira ve stopaj' },
    keyMoney: { name: 'Hava parası', good: 'Hava parası yok', bad: 'Hava parası istendi' },
    footTraffic: { name: 'Yaya trafiği' },
    parking: { name: 'Park etmek kolay', good: 'Park etmek kolay', bad: 'Park yeri yetersiz' },
    rooms: { name: 'Oda sayısı' },
    floorArea: { name: 'Büyüklük' },
    riseAboveCeiling: {
      name: 'Sınırın üstünde zam',
      good: 'Zam yasal sınırda',
      bad: 'Sınırın üstünde zam',
    },
    liftTrouble: { name: 'Asansör arızası', good: 'Asansör sorunu yok', bad: 'Asansör arızası' },
    flue: { name: 'Bacası var', good: 'Bacası var', bad: 'Bacası yok' },
    licence: { name: 'İş yeri ruhsatı alındı', good: 'Ruhsat alındı', bad: 'Ruhsat alınamadı' },
    buildingAge: { name: 'Yapım yılı (kiracı beyanı)' },
    urbanRenewal: {
      name: 'Kentsel dönüşüm gündemde',
      good: 'Kentsel dönüşüm gündemde değil',
      bad: 'Kentsel dönüşüm gündemde',
    },
    rentAgain: { name: 'Yine kiralarım', good: 'Yine kiralarım', bad: 'Bir daha kiralamam' },
  },
);

const SIZES: Record<Size, string> = {
  '1+0': '1+0',
  '1+1': '1+1',
  '2+1': '2+1',
  '3+1': '3+1',
  '4+': '4+',
  under_50: '<50 m²',
  '50_to_100': '50–100 m²',
  '100_to_250': '100–250 m²',
  over_250: '250+ m²',
};

export const answers = texts<Record<FactAnswer, string>>(
  {
    yes: 'Yes',
    no: 'No',
    all: 'All',
    part: 'Part',
    none: 'None',
    ...SIZES,
    before_2000: 'Before 2000',
    '2000_to_2018': '2000–2018',
    after_2018: 'After 2018',
    combi: 'Combi boiler',
    central: 'Central',
    stove: 'Stove',
    electric: 'Electric',
    net: 'Net, tax on top',
    gross: 'Gross, tax included',
    busy: 'Busy',
    moderate: 'Moderate',
    quiet: 'Quiet',
  },
  {
    yes: 'Evet',
    no: 'Hayır',
    all: 'Tamamı',
    part: 'Bir kısmı',
    none: 'Alamadım',
    ...SIZES,
    before_2000: '2000 öncesi',
    '2000_to_2018': '2000–2018',
    after_2018: '2018 sonrası',
    combi: 'Kombi',
    central: 'Merkezî',
    stove: 'Soba',
    electric: 'Elektrik',
    net: 'Net, stopaj hariç',
    gross: 'Brüt, stopaj dâhil',
    busy: 'Yoğun',
    moderate: 'Orta',
    quiet: 'Az',
  },
);
