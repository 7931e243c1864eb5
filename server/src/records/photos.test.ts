import { MAX_PHOTO_BYTES } from '@trivet/domain';
import { createId } from '../../../__tests__/support/builders';
import { createTestUser } from '../../../__tests__/support/factories';
import { createRecordingKitchen } from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');
const PNG = Buffer.from('89504e470d0a1a0a0000', 'hex');

function uploadPhoto(id, content) {
  return kitchen.uploadRecord({ id, photoBase64: content.toString('base64') });
}

describe('a photo', () => {
  it.each([
    ['image/jpeg', JPEG],
    ['image/png', PNG],
  ])(
    'of type %s is attached by resending its record',
    async (contentType, content) => {
      const { id } = await kitchen.uploadRecord();

      await uploadPhoto(id, content);

      const { photoUri } = await kitchen.findRecord(id);
      const response = await kitchen.admin.get(photoUri);
      expect(response.headers.get('Content-Type')).toBe(contentType);
      expect(response.body).toEqual(content);
    },
  );

  it('is never replaced', async () => {
    const { id } = await uploadPhoto(createId(), JPEG);

    const result = await uploadPhoto(id, PNG);

    expect(result.status).toBe('synced');
    expect((await kitchen.admin.get(`/records/${id}/photo`)).body).toEqual(
      JPEG,
    );
  });

  it('is accepted at exactly 2 MB', async () => {
    const result = await uploadPhoto(
      createId(),
      Buffer.concat([JPEG], MAX_PHOTO_BYTES),
    );

    expect(result.status).toBe('synced');
  });

  it.each([
    ['photo_too_large', Buffer.concat([JPEG], MAX_PHOTO_BYTES + 1)],
    ['invalid_photo', Buffer.from('<svg></svg>')],
  ])('is rejected with %s', async (code, content) => {
    const result = await uploadPhoto(createId(), content);

    expect(result.fieldErrors).toEqual({ photoBase64: code });
  });

  it('returns 404 to a user without its site', async () => {
    const { id } = await uploadPhoto(createId(), JPEG);
    const staff = await createTestUser(server, kitchen.admin);

    expect((await staff.get(`/records/${id}/photo`)).status).toBe(404);
  });
});
