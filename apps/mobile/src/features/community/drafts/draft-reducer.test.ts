import { describe, expect, it } from 'vitest';
import { getPhotoIds, reduceDrafts, storedDraftsSchema, toDraftPhoto } from './draft-reducer';

const SOURCE = { uri: 'file:///sofa.jpg', width: 4, height: 3 };
const INTERRUPTED = { status: 'failed', errorText: null };

const changeBody = (body) => ({ type: 'fieldsChanged', fields: { body } });
const addPhoto = (photoKey) => ({ type: 'photoAdded', photoKey, source: SOURCE });
const changeUpload = (photoKey, upload) => ({ type: 'uploadChanged', photoKey, upload });
const finishUpload = (photoKey) =>
  changeUpload(photoKey, { status: 'uploaded', photoId: `id-${photoKey}` });

/** Each action gets an initial draft with a new idempotency key, as in the app. */
function applyActions(actions, { drafts = {}, photos = [] } = {}) {
  return actions.reduce(
    (state, action, index) =>
      reduceDrafts(
        state,
        'post',
        { idempotencyKey: `key-${index}`, fields: { body: '' }, photos },
        action,
      ),
    drafts,
  );
}

describe('reduceDrafts', () => {
  it('keeps one idempotency key until the draft is discarded', () => {
    const actions = [changeBody('a'), addPhoto('a'), changeBody('ab')];
    expect(applyActions(actions).post.idempotencyKey).toBe('key-0');
    expect(applyActions([...actions, { type: 'discarded' }, changeBody('ab')]).post).toEqual({
      idempotencyKey: 'key-4',
      fields: { body: 'ab' },
      photos: [],
    });
  });

  it('drops an emptied draft and leaves the others', () => {
    const drafts = { listing: applyActions([changeBody('Sofa')]).post };
    expect(applyActions([changeBody('a'), changeBody('')], { drafts })).toEqual(drafts);
  });

  it('attaches photos in the chosen order, whichever upload finishes first', () => {
    const actions = [
      addPhoto('a'),
      addPhoto('b'),
      addPhoto('c'),
      finishUpload('c'),
      finishUpload('a'),
    ];
    expect(getPhotoIds(applyActions(actions).post.photos)).toBeNull();
    actions.push(finishUpload('b'), { type: 'coverChosen', photoKey: 'b' });
    expect(getPhotoIds(applyActions(actions).post.photos)).toEqual(['id-b', 'id-a', 'id-c']);
  });

  it('keeps the text and the local file after a failed upload', () => {
    const upload = { status: 'failed', errorText: 'No connection' };
    const { post } = applyActions([changeBody('Sofa'), addPhoto('a'), changeUpload('a', upload)]);
    expect(post).toMatchObject({ fields: { body: 'Sofa' }, photos: [{ source: SOURCE, upload }] });
    expect(getPhotoIds(post.photos)).toBeNull();
  });

  it.each([{ type: 'photoRemoved', photoKey: 'a' }, { type: 'discarded' }])(
    'ignores an upload that finishes after $type',
    (action) => {
      expect(applyActions([addPhoto('a'), action, finishUpload('a')])).toEqual({});
    },
  );

  it('expires new uploads, but not the photos of the edited item', () => {
    const photos = [toDraftPhoto({ id: 'attached' })];
    const { post } = applyActions([addPhoto('a'), finishUpload('a'), { type: 'uploadsExpired' }], {
      photos,
    });
    expect(post.photos.map(({ upload }) => upload)).toEqual([photos[0].upload, INTERRUPTED]);
  });

  it('restores an unfinished upload as failed', () => {
    const drafts = applyActions([
      changeBody('Sofa'),
      addPhoto('a'),
      addPhoto('b'),
      finishUpload('a'),
    ]);
    const [uploaded, unfinished] = drafts.post.photos;
    expect(storedDraftsSchema.parse(JSON.parse(JSON.stringify(drafts))).post).toEqual({
      ...drafts.post,
      photos: [uploaded, { ...unfinished, upload: INTERRUPTED }],
    });
  });
});
