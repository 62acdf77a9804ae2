import type { CreatePostInput, NewProviderInput } from '@serambi/contracts/community';
import { PROVIDERS } from './providers';
import type { MemberName } from './sample-community';

interface CommentOptions {
  /** Replies to the comment before it. */
  isReply?: boolean;
  isAccepted?: boolean;
  newProvider?: NewProviderInput;
}

export interface SamplePost extends CreatePostInput {
  author: MemberName;
  hoursAgo: number;
  reactionCount: number;
  pictures?: string[];
  voteCounts?: number[];
  isResolved?: boolean;
  comments: [author: MemberName, body: string, options?: CommentOptions][];
}

export const POSTS: SamplePost[] = [
  {
    author: 'Emily',
    hoursAgo: 980,
    type: 'question',
    reactionCount: 6,
    body: 'New here! How do we get rid of an old mattress? It will not fit the chute, obviously.',
    comments: [
      [
        'Bernard',
        'Tell the management office by Thursday and leave it at the bin centre behind Blk 16. Bulky items go on Saturday mornings, free.',
        { isAccepted: true },
      ],
      ['Emily', 'Sorted, thank you Bernard.', { isReply: true }],
    ],
  },
  {
    author: 'Yifan',
    hoursAgo: 150,
    type: 'question',
    reactionCount: 2,
    body: '厨房水槽下面漏水，请问有没有可靠的水管师傅？最好会说华语。',
    comments: [
      [
        '美芳',
        '找阿成吧，会说华语，上个月帮我们换水龙头，半小时就好了。',
        { newProvider: PROVIDERS.plumber, isAccepted: true },
      ],
      ['Yifan', '已经修好了，谢谢！', { isReply: true }],
    ],
  },
  {
    author: 'Rajesh',
    hoursAgo: 120,
    type: 'discussion',
    reactionCount: 7,
    body: 'A few of us play doubles on Sundays at 7.30 am and are one player short. Any level is welcome, and kopi afterwards is compulsory.',
    comments: [
      ['Derek', 'Rusty, but keen. Count me in.'],
      ['Rajesh', 'See you at court 2!', { isReply: true }],
    ],
  },
  {
    author: 'Jia Hui',
    hoursAgo: 76,
    type: 'lost',
    reactionCount: 9,
    pictures: ['cat'],
    isResolved: true,
    body: 'Our ginger cat Kaya slipped out this evening. Blue collar with a bell, shy but greedy. Please check your shoe racks.',
    comments: [
      ['Maria', 'I heard a bell near the Blk 14 bicycle racks just now.'],
      ['Jia Hui', 'She was right there, asleep in a basket. Thank you, Maria!', { isReply: true }],
    ],
  },
  {
    author: 'Uncle Lee',
    hoursAgo: 52,
    type: 'discussion',
    audience: 'block',
    reactionCount: 5,
    body: 'Blk 12 neighbours, we are retiling our bathroom next Monday and Tuesday. Hacking is from 10 am to 4 pm only. Sorry for the noise.',
    comments: [['Yumi', 'Thank you for the warning. We will plan naps around it.']],
  },
  {
    author: '美芳',
    hoursAgo: 47,
    type: 'discussion',
    reactionCount: 8,
    body: '每星期二、四早上七点，我们在泳池旁的草地打太极。免费，欢迎新邻居一起来！',
    comments: [
      ['Lakshmi', 'May I join if I speak no Mandarin?'],
      ['美芳', 'Of course! Just follow along.', { isReply: true }],
    ],
  },
  {
    author: 'Kak Siti',
    hoursAgo: 30,
    type: 'discussion',
    reactionCount: 16,
    pictures: ['kuih'],
    body: 'Terlebih buat kuih lapis dan ondeh-ondeh hari ini. Jemput ambil di pondok BBQ pukul 5 petang. Bawa bekas sendiri ya!',
    comments: [
      ['Zul', 'Sedap sangat, Kak. Terima kasih!'],
      ['Rachel', 'My girls finished ours in the lift.'],
    ],
  },
  {
    author: 'Wei Ling',
    hoursAgo: 20,
    type: 'question',
    reactionCount: 3,
    body: 'Is there a swimming coach who teaches young children at our pool? My daughter is five and a little nervous in the water.',
    comments: [
      ['Harpreet', 'Coach Lim has a beginners’ group on Saturdays at 9. He is very patient.'],
      ['Joanne', 'We are in that group. Come and watch this week, she can borrow our kickboard.'],
    ],
  },
  {
    author: 'Kavitha',
    hoursAgo: 9,
    type: 'found',
    reactionCount: 4,
    pictures: ['keys'],
    comments: [],
    body: 'Found two keys on a pineapple key ring by the pool showers. I have left them at the guardhouse.',
  },
  {
    author: 'Jia Hui',
    hoursAgo: 6,
    type: 'discussion',
    reactionCount: 19,
    pictures: ['sunset'],
    body: 'The sky from the pool deck after the storm. We do live somewhere lovely.',
    comments: [['Vanessa', 'This should go on the estate calendar.']],
  },
  {
    author: 'Farid',
    hoursAgo: 3,
    type: 'poll',
    reactionCount: 12,
    body: 'Which morning suits the plant swap?',
    pollOptions: ['Saturday', 'Sunday'],
    pollDurationDays: 2,
    voteCounts: [14, 8],
    comments: [
      ['Lakshmi', 'I can bring curry leaf and pandan seedlings.'],
      ['Bernard', 'Do we need to bring our own pots?'],
      ['Farid', 'Yoghurt tubs will do. I have spare soil.', { isReply: true }],
    ],
  },
  {
    author: 'Priya',
    hoursAgo: 0.42,
    type: 'question',
    reactionCount: 4,
    body: 'Good aircon servicing nearby? Ours started dripping last night.',
    comments: [
      [
        'Farid',
        'They came the same day and know the ledges in our blocks.',
        { newProvider: PROVIDERS.aircon },
      ],
      ['Priya', 'Roughly how much did you pay?', { isReply: true }],
      ['Farid', 'S$30 a unit for normal servicing.', { isReply: true }],
      ['Uncle Lee', 'Dripping is usually a choked drain pipe. Switch it off until they come.'],
      ['Joanne', 'Fixed the same leak for us in half an hour.', { newProvider: PROVIDERS.aircon }],
      ['Priya', 'Calling them now. Thanks, everyone!'],
    ],
  },
];
