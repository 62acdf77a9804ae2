import type { CreateListingInput } from '@serambi/contracts/community';
import type { MemberName } from './sample-community';

export interface SampleEnquiry {
  buyer: MemberName;
  hoursAgo: number;
  steps: (['buyer' | 'seller', body: string] | ['reserve' | 'markSold'])[];
}

export interface SampleListing extends CreateListingInput {
  seller: MemberName;
  hoursAgo: number;
  pictures?: string[];
  enquiries?: SampleEnquiry[];
}

export const LISTINGS: SampleListing[] = [
  {
    seller: 'Priya',
    hoursAgo: 260,
    type: 'sale',
    category: 'electronics',
    condition: 'good',
    priceCents: 9000,
    pictures: ['monitor'],
    title: '27-inch monitor',
    body: 'No dead pixels. Comes with an HDMI cable.',
    enquiries: [
      {
        buyer: 'Wei Ling',
        hoursAgo: 240,
        steps: [
          ['buyer', 'I will take it! Can I come by tonight?'],
          ['seller', 'Any time after 8.'],
          ['markSold'],
        ],
      },
    ],
  },
  {
    seller: 'Emily',
    hoursAgo: 190,
    type: 'giveaway',
    category: 'home',
    condition: 'good',
    pictures: ['boxes'],
    title: '15 moving boxes',
    body: 'Used once and folded flat, with half a roll of bubble wrap.',
  },
  {
    seller: 'Nadia',
    hoursAgo: 140,
    type: 'sale',
    category: 'appliances',
    condition: 'like_new',
    priceCents: 5500,
    pictures: ['air-fryer'],
    title: 'Air fryer 4 liter',
    body: 'Guna tiga kali sahaja. Masih ada kotak dan waranti hingga Ogos.',
  },
  {
    seller: 'Maria',
    hoursAgo: 110,
    type: 'request',
    category: 'kids',
    priceCents: 4000,
    title: 'Baby high chair',
    body: 'My sister is visiting for a month with her one-year-old. Happy to buy or borrow.',
  },
  {
    seller: 'Yifan',
    hoursAgo: 96,
    type: 'sale',
    category: 'furniture',
    condition: 'like_new',
    priceCents: 4000,
    pictures: ['bookshelf'],
    title: '九成新IKEA书架',
    body: '白色六格，送两个收纳篮。需自取，我可以帮忙搬到电梯口。',
  },
  {
    seller: 'Rachel',
    hoursAgo: 80,
    type: 'giveaway',
    category: 'kids',
    condition: 'good',
    pictures: ['teddy-bear'],
    title: 'Big teddy and blocks',
    body: 'Freshly washed and looking for a smaller owner.',
  },
  {
    seller: 'Harpreet',
    hoursAgo: 70,
    type: 'sale',
    category: 'books',
    condition: 'good',
    priceCents: 1250,
    pictures: ['books'],
    title: 'Primary 4 storybooks',
    body: 'Twelve books, with no scribbles. The price is for the lot.',
  },
  {
    seller: 'Bernard',
    hoursAgo: 54,
    type: 'sale',
    category: 'hobbies',
    condition: 'good',
    priceCents: 12_000,
    pictures: ['guitar'],
    title: 'Electric guitar',
    body: 'With a practice amp and new strings. My neighbours will be glad to see it go.',
  },
  {
    seller: 'Wei Ling',
    hoursAgo: 27,
    type: 'sale',
    category: 'furniture',
    condition: 'like_new',
    priceCents: 28_000,
    pictures: ['sofa', 'sofa-cushion'],
    title: 'Two-seater sofa',
    body: 'Two years old, 160 cm wide, with washable covers. Both cushions are included. It fits in the lift.',
    enquiries: [
      {
        buyer: 'Priya',
        hoursAgo: 5,
        steps: [
          ['buyer', 'Hi, is the sofa still available?'],
          ['seller', 'Yes it is. You are welcome to come and see it.'],
          ['buyer', 'Lovely. Is Saturday at 10 am all right?'],
          ['reserve'],
          ['seller', 'Saturday works. See you then!'],
        ],
      },
      {
        buyer: 'Desmond',
        hoursAgo: 1.5,
        steps: [['buyer', 'If the sale falls through, I can collect on Sunday.']],
      },
    ],
  },
  {
    seller: 'Farid',
    hoursAgo: 2,
    type: 'giveaway',
    category: 'plants',
    pictures: ['money-plant'],
    title: 'Potted money plant',
    body: 'Grown from a cutting and very hard to kill. The pot is included.',
  },
  {
    seller: 'Priya',
    hoursAgo: 1,
    type: 'sale',
    category: 'kids',
    condition: 'good',
    priceCents: 4500,
    pictures: ['bicycle'],
    title: 'Kids’ bicycle, 16 inch',
    body: 'Suits ages four to six. New tyres, a basket and a very loud bell.',
  },
];
