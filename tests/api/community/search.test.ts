import { expect, test } from 'vitest';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { AIRCON, createCommunity, createMany, sortIds } from './community-helpers';

const api = await startTestApi();

const { owner, priya } = await createCommunity(api);

const BODIES = [
  'Aircon servicing',
  'Need a plumber',
  '双人床',
  '二手沙发',
  '九成新IKEA书架',
  'நாற்காலிகள்',
  'New café',
  '发现沙子',
];
await Promise.all(BODIES.map((body) => owner.createPost({ body })));

const listResults = (member, query) => member.listItems(`/search?q=${encodeURIComponent(query)}`);

test.each([
  ['services', 'Aircon servicing'],
  ['plum', 'Need a plumber'],
  ['床', '双人床'],
  ['沙发', '二手沙发'],
  ['ikea', '九成新IKEA书架'],
  ['நாற்காலி', 'நாற்காலிகள்'],
  ['ＩＫＥＡ书架', '九成新IKEA书架'],
  ['CAFE', 'New café'],
  ['servicing, aircon?', 'Aircon servicing'],
])('%s finds %s alone', async (query, body) => {
  expect(await listResults(priya, query)).toMatchObject([{ type: 'post', post: { body } }]);
});

test.each(['aircon plumber', 'zzz', '', '%', "' | !zzz:* & \\", '😀'])(
  '%j finds nothing',
  async (query) => {
    expect(await listResults(priya, query)).toEqual([]);
  },
);

test('results are grouped, comments are searched, and an edit replaces the indexed text', async () => {
  const { farid, jiaHui } = await createCommunity(api);
  const listing = await farid.createListing({ title: 'Portable aircon' });
  const provider = await farid.create('/providers', { ...AIRCON, name: 'Northwind' });
  const post = await farid.createPost({ body: 'Aircon drips' });
  await jiaHui.createComment(post, { body: 'Clean the aircon' });
  const otherPost = await farid.createPost({ body: 'Too hot' });
  await jiaHui.createComment(otherPost, { body: 'Get an aircon' });

  expect(await listResults(jiaHui, 'aircon')).toMatchObject([
    { type: 'provider', id: provider.id },
    { type: 'listing', id: listing.id },
    { type: 'post', id: otherPost.id, matchedComment: 'Get an aircon' },
    { type: 'post', id: post.id, matchedComment: null },
  ]);
  expect(await jiaHui.listIds('/search?q=aircon&type=listing')).toEqual([listing.id]);

  await farid.patch(`/listings/${listing.id}`, { title: 'Standing fan' });
  expect(await jiaHui.listIds('/search?q=portable')).toEqual([]);
  expect(await jiaHui.listIds('/search?q=fans')).toEqual([listing.id]);
});

test('paging reaches every result once', async () => {
  const { farid, jiaHui } = await createCommunity(api);
  api.clock.freezeAt();
  const posts = await createMany(36, (index) =>
    [farid, jiaHui][index % 2].createPost({ body: 'Sofa' }),
  );
  const listing = await farid.createListing();
  expect(sortIds(await listAllItems(farid, '/search?q=sofa'))).toEqual(
    sortIds([listing, ...posts]),
  );
});
