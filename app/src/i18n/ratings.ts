import { texts } from './texts';

export const ratings = texts(
  {
    overall: { name: 'Overall' },
    owner: { name: 'Owner', about: 'Fairness, repairs, respect' },
    building: { name: 'Building', about: 'Damp, heating, noise, upkeep' },
    location: { name: 'Location', about: 'Transport, safety, surroundings' },
    fees: { name: 'Fees', about: 'Were rises, dues and deposit fair?' },
  },
  {
    overall: { name: 'Genel' },
    owner: { name: 'Mülk sahibi', about: 'Dürüstlük, tamirat, saygı' },
    building: { name: 'Bina', about: 'Rutubet, ısınma, gürültü, bakım' },
    location: { name: 'Konum', about: 'Ulaşım, güvenlik, çevre' },
    fees: { name: 'Ücretler', about: 'Zam, aidat, depozito makul müydü?' },
  },
);
