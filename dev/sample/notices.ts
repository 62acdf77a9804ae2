import { randomUUID } from 'node:crypto';
import type { StaffActor } from '@serambi/api/common/access/actor';
import { Authenticator } from '@serambi/api/common/access/authenticator';
import { UploadsService } from '@serambi/api/modules/files/uploads.service';
import { NoticePublishingService } from '@serambi/api/modules/notices/notice-publishing.service';
import { readMarks } from '@serambi/api/modules/notices/notices.tables';
import { palettes } from '@serambi/design-tokens';
import sharp from 'sharp';
import type { DevContext } from '../api/dev-context';
import type { SampleEstate } from './estate';
import { getPastTime } from './sample-time';

const CLEANING_SCHEDULE = [
  ['Block 12', '9 to 11 am'],
  ['Block 14', '11 am to 1 pm'],
  ['Block 16', '2 to 4 pm'],
];

const NOTICES = [
  {
    daysAgo: 0,
    readShare: 0.3,
    hasSchedule: true,
    title: 'Water tank cleaning on Friday',
    body: `The roof tanks get their yearly cleaning this Friday. **Water will be off for up to two hours** in each block.

| Block | No water |
| --- | --- |
${CLEANING_SCHEDULE.map((cells) => `| ${cells.join(' | ')} |`).join('\n')}

## Before and after
- Store enough water for drinking and flushing.
- Keep washing machines and dishwashers off.
- Run a tap for a minute once the supply is back.`,
  },
  {
    daysAgo: 1,
    readShare: 0.7,
    title: 'Mosquito fogging every Wednesday',
    body: `Our contractor will fog the gardens, bin centres and carpark on **Wednesdays from 3 to 4 pm**. Please close your windows and keep pets indoors.

> Five minutes a week helps: empty flowerpot plates and turn pails over.`,
  },
  {
    daysAgo: 4,
    readShare: 1,
    title: 'Volunteers wanted for the lion dance morning',
    body: `The social committee needs six neighbours to help with our Lunar New Year celebration at the clubhouse.

1. Hanging lanterns the evening before
2. Handing out mandarin oranges
3. Setting the lo hei tables

Write to office@tembusugrove.example if you can spare an hour.`,
  },
  {
    daysAgo: 12,
    readShare: 1,
    title: 'The pool is open again',
    body: 'The retiling is finished and the pool is open daily from **7 am to 10 pm**. Thank you for bearing with the noise.',
  },
];

function drawSchedule(): Promise<Buffer> {
  const { background, surface, text, accent } = palettes.light;
  const rows = CLEANING_SCHEDULE.map(
    ([block, hours], index) => `<g transform="translate(60 ${170 + index * 130})">
      <rect width="780" height="110" rx="28" fill="${surface}"/><text x="36" y="68">${block}</text>
      <text x="744" y="68" text-anchor="end" fill="${accent}">${hours}</text></g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" fill="${text}"
    font-family="sans-serif" font-size="36" font-weight="bold">
    <rect width="900" height="600" fill="${background}"/>
    <text x="60" y="115" font-size="54">Water tank cleaning</text>${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function loadNoticeSample(
  { application, clock, db }: DevContext,
  estate: SampleEstate,
): Promise<void> {
  const manager = (await application
    .get(Authenticator)
    .authenticateToken(estate.manager.sessionToken)) as StaffActor;
  // The main login comes first in the estate, and last here, so that it has unread notices.
  const readerIds = Object.values(estate.residents)
    .map(({ id }) => id)
    .reverse();
  const now = clock.now();

  for (const { daysAgo, readShare, hasSchedule, title, body } of NOTICES) {
    clock.freezeAt(getPastTime(now, daysAgo, `09:${10 + daysAgo * 4}`));
    const attachmentIds: string[] = [];
    if (hasSchedule) {
      const upload = { fileName: 'Cleaning schedule.png', content: await drawSchedule() };
      attachmentIds.push(
        (await application.get(UploadsService).storeAttachment(manager, upload)).id,
      );
    }
    const { id: noticeId } = await application
      .get(NoticePublishingService)
      .postNotice(manager, randomUUID(), { title, body, attachmentIds });
    const marks = readerIds
      .slice(0, readerIds.length * readShare)
      .map((residentId) => ({ residentId, noticeId }));
    await db.insert(readMarks).values(marks);
  }
}
