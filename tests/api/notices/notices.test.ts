import { DAY_MS } from '@serambi/contracts/common';
import { MEGABYTE } from '@serambi/contracts/files';
import { beforeEach, expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { createFileForm } from '../../support/http-client';
import { uploadPhoto } from '../support/photos';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const NOTICE = { title: 'Water tank cleaning', body: '**No water** on Friday.' };
const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

let estate;
let manager;
let resident;
beforeEach(async () => {
  estate = await api.createEstate();
  manager = api.createClient(estate.manager);
  resident = api.createClient(estate.owner);
});

async function postNotice(overrides = {}, headers?) {
  const response = await manager.post('/manager/notices', { ...NOTICE, ...overrides }, headers);
  expect(response.status).toBe(201);
  return response.body;
}

function uploadAttachment(content, fileName) {
  return manager.post('/manager/attachments', createFileForm(content, fileName));
}

test('a repeated post gives one notice, one event and one generic push', async () => {
  const socket = await api.connectSocket(estate.owner);
  const device = await registerPushDevice(api, estate.neighbors[0]);

  const [{ id }] = await Promise.all(
    [1, 2, 3].map(() => postNotice({}, { 'idempotency-key': 'a' })),
  );

  expect(await device.listPushes()).toMatchObject([
    { title: 'New notice', data: { path: `/notices/${id}` } },
  ]);
  await socket.waitForEvent('notice.posted');
  expect(socket.listPayloads('notice.posted')).toEqual([{ noticeId: id }]);
  expect((await resident.get('/notices')).body).toMatchObject({
    items: [{ ...NOTICE, summary: 'No water on Friday.', isRead: false }],
    unreadCount: 1,
  });
});

test('reading is per resident, counts once, and shows in the read count', async () => {
  const { id } = await postNotice();
  await postNotice();
  await resident.post(`/notices/${id}/read`);
  await resident.post(`/notices/${id}/read`);

  expect((await resident.get('/notices')).body.unreadCount).toBe(1);
  expect((await api.createClient(estate.tenant).get(`/notices/${id}`)).body.isRead).toBe(false);
  expect((await manager.get(`/manager/notices/${id}`)).body).toMatchObject({
    readCount: 1,
    residentCount: 5,
  });

  await resident.post('/notices/read-all');
  expect((await resident.get('/notices')).body.unreadCount).toBe(0);
});

test('a new resident can read the archive, and only its last week is unread', async () => {
  await postNotice({ title: 'Old' });
  api.clock.advanceBy(8 * DAY_MS);
  await postNotice({ title: 'Recent' });
  api.clock.advanceBy(DAY_MS);
  const newResident = await createResident(api, {
    estateId: estate.estateId,
    unitId: estate.owner.unitId,
    name: 'New',
  });

  expect((await api.createClient(newResident).get('/notices')).body).toMatchObject({
    items: [
      { title: 'Recent', isRead: false },
      { title: 'Old', isRead: true },
    ],
    unreadCount: 1,
  });
});

test('35 notices at one instant page as 30 and 5', async () => {
  api.clock.freezeAt();
  await Promise.all(Array.from({ length: 35 }, () => postNotice()));
  const first = (await resident.get('/notices')).body;
  const second = (await resident.get(`/notices?cursor=${first.nextCursor}`)).body;

  expect([first.items.length, first.unreadCount, second.nextCursor]).toEqual([30, 35, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
});

test('an attachment is readable while its notice shows it', async () => {
  const attachment = (await uploadAttachment(PDF, "通告 (owner's copy).exe")).body;
  const filePath = `/files/${attachment.id}`;
  expect(attachment.name).toBe("通告 (owner's copy).pdf");
  expect((await resident.get(filePath)).status).toBe(404);

  const { id } = await postNotice({ attachmentIds: [attachment.id] });
  await api.advanceTime(2 * DAY_MS);
  const download = await resident.get(filePath);
  expect(download.body).toEqual(PDF);
  expect(download.headers.get('content-disposition')).toBe(
    "attachment; filename*=UTF-8''%E9%80%9A%E5%91%8A%20%28owner%27s%20copy%29.pdf",
  );
  expect((await api.createClient((await api.createEstate()).owner).get(filePath)).status).toBe(404);

  const edited = await manager.put(`/manager/notices/${id}`, { ...NOTICE, attachmentIds: [] });
  expect(edited.body).toMatchObject({ attachments: [], editedAt: expect.any(String) });
  expect((await resident.get(filePath)).status).toBe(404);
});

test('a withdrawn notice leaves the app with its attachments and cannot be edited', async () => {
  const attachment = (await uploadAttachment(PDF, 'plan.pdf')).body;
  const { id } = await postNotice({ attachmentIds: [attachment.id] });
  const socket = await api.connectSocket(estate.owner);

  await manager.post(`/manager/notices/${id}/withdraw`);

  await socket.waitForEvent('notices.changed');
  expect((await resident.get('/notices')).body).toEqual({
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
  expect((await resident.get(`/files/${attachment.id}`)).status).toBe(404);
  expect((await manager.put(`/manager/notices/${id}`, NOTICE)).body.code).toBe('notice_withdrawn');
});

test.each([
  [
    'an oversized file',
    Buffer.concat([PDF, Buffer.alloc(10 * MEGABYTE)]),
    { code: 'file_too_large', limit: 10 },
  ],
  ['HTML named as a PDF', '<script>alert(1)</script>', { code: 'attachment_format_unsupported' }],
])('%s is refused with its reason', async (_name, content, expectedProblem) => {
  expect((await uploadAttachment(content, 'plan.pdf')).body).toMatchObject(expectedProblem);
});

test("a resident's upload cannot be attached, and nothing is posted", async () => {
  const photo = await uploadPhoto(resident);
  const response = await manager.post('/manager/notices', { ...NOTICE, attachmentIds: [photo.id] });
  expect(response.body.errors).toEqual([{ path: 'attachmentIds', code: 'upload_expired' }]);
  expect((await manager.get('/manager/notices')).body.items).toEqual([]);
});
