import { texts } from './texts';

export const ratings = texts(
  {
    overall: { name: 'Overall', about: 'Your time there, all things considered' },
    owner: { name: 'Owner', about: 'Fairness, repairs and respect for your privacy' },
    building: { name: 'Building', about: 'Damp, heating, noise and upkeep' },
    location: { name: 'Location', about: 'Transport, safety and what is nearby' },
    fees: { name: 'Fees', about: 'Rent rises, dues and deposit; 5 is fair' },
  },
  {
    overall: { name: 'Genel', about: 'Genel olarak memnun kaldınız mı?' },
    owner: { name: 'Mülk sahibi', about: 'Dürüstlük, tamiratlar ve mahremiyete saygı' },
    building: { name: 'Bina', about: 'Rutubet, ısınma, gürültü ve bakım' },
    location: { name: 'Konum', about: 'Ulaşım, güvenlik ve çevre' },
    fees: { name: 'Ücretler', about: 'Zam, aidat ve depozito makul müydü?' },
  },
);
