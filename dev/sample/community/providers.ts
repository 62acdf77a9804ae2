import { ProvidersService } from '@serambi/api/modules/community/providers/providers.service';
import type { NewProviderInput } from '@serambi/contracts/community';
import type { MemberName, SampleCommunity } from './sample-community';

export const PROVIDERS = {
  aircon: { name: 'Northwind Aircon', phone: '+6560000201', category: 'aircon' },
  plumber: { name: 'Ah Seng Plumbing', phone: '+6560000202', category: 'plumbing' },
  cleaner: { name: 'Bright Nest Cleaning', phone: '+6560000203', category: 'cleaning' },
  electrician: { name: 'Cahaya Electrical', phone: '+6560000204', category: 'electrical' },
  tutor: { name: 'Little Abacus Maths', phone: '+6560000205', category: 'tuition' },
  vet: { name: 'Rain Tree Mobile Vet', phone: '+6560000206', category: 'pets' },
  caterer: { name: 'Dapur Mak Som', phone: '+6560000207', category: 'food' },
  handyman: { name: 'Mr Muthu Home Repairs', phone: '+6560000208', category: 'handyman' },
} satisfies Record<string, NewProviderInput>;

type Note = [provider: keyof typeof PROVIDERS, author: MemberName, daysAgo: number, body: string];

const NOTES: Note[] = [
  [
    'aircon',
    'Bernard',
    70,
    'Servicing our four units every quarter since we moved in. Never late.',
  ],
  ['plumber', 'Uncle Lee', 66, 'Cleared a choked floor trap on a Sunday, with no extra charge.'],
  ['cleaner', 'Emily', 61, 'The same two cleaners each week, and they bring their own supplies.'],
  ['aircon', '美芳', 55, '师傅很细心，洗完冷气还把地板擦干净。'],
  ['tutor', 'Harpreet', 52, 'Small classes. My son stopped dreading problem sums.'],
  ['aircon', 'Zul', 47, 'Kerja kemas, harga berpatutan.'],
  ['electrician', 'Farid', 44, 'Licensed, and found why our power tripped in ten minutes.'],
  ['plumber', 'Kavitha', 40, 'Quoted from a photo and kept to the quote.'],
  ['aircon', 'Rachel', 33, ''],
  ['vet', 'Jia Hui', 30, 'Does vaccinations at home, so there is no wrestling with the carrier.'],
  ['cleaner', 'Yumi', 28, 'Very thorough with the windows and balcony.'],
  ['handyman', 'Lakshmi', 25, 'Put up shelves and fixed a sliding door in one visit.'],
  ['aircon', 'Kenneth', 21, 'Told me I did not need a chemical wash. Honest people.'],
  ['caterer', 'Nadia', 19, 'Nasi briyani for 30 at the function room. Nothing was left.'],
  ['cleaner', 'Wei Ling', 14, 'Did our spring cleaning in four hours. Book early before New Year.'],
  ['electrician', 'Desmond', 12, 'Installed two ceiling fans neatly.'],
  ['plumber', 'Vanessa', 9, 'Replaced our water heater the day after I called.'],
];

export async function loadProviders({ application, actAs }: SampleCommunity): Promise<void> {
  for (const [provider, author, daysAgo, body] of NOTES) {
    await application
      .get(ProvidersService)
      .saveRecommendation(actAs(author, daysAgo * 24), PROVIDERS[provider], { body });
  }
}
