import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import sharp from 'sharp';
import { assertError } from '../test/assertions.js';
import { createAvatarForm, createImage, uploadAvatar } from '../test/memberActions.js';
import { describeApi } from '../test/testApi.js';

const PHOTO = await createImage()
  .withExif({ IFD0: { Artist: 'Ada' } })
  .jpeg()
  .toBuffer();
const INVALID_IMAGES = {
  text: 'Not an image',
  'an empty file': '',
  'a truncated JPEG': PHOTO.subarray(0, -200),
  'an SVG': '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>',
};
const FILE_PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="avatar"; filename="a"\r\n\r\n';
const MALFORMED_BODIES = {
  'no part': 'Not multipart',
  'a truncated header': FILE_PART_HEADER.slice(0, 30),
  'a truncated file': `${FILE_PART_HEADER}abc`,
};

describeApi('avatars', (api) => {
  let member;
  const uploadPhoto = async () => (await uploadAvatar(member, PHOTO)).body.avatarUrl;
  const downloadAvatar = (avatarUrl) => api.request(`GET ${new URL(avatarUrl).pathname}`);
  beforeEach(async () => {
    member = await api.signIn();
  });

  it('returns a URL under PUBLIC_URL', async () => {
    assert.equal(new URL(await uploadPhoto()).origin, 'https://api.example.com');
  });

  it('serves a 256 px JPEG without metadata', async () => {
    const { body } = await downloadAvatar(await uploadPhoto());
    const { format, width, height, exif } = await sharp(body).metadata();
    assert.deepEqual([format, width, height, exif], ['jpeg', 256, 256, undefined]);
  });

  it('stops serving the previous URL after a new upload', async () => {
    const previousUrl = await uploadPhoto();
    await uploadPhoto();
    assertError(await downloadAvatar(previousUrl), 404, 'not_found');
  });

  it('keeps the previous avatar after a failed upload', async () => {
    const avatarUrl = await uploadPhoto();
    await uploadAvatar(member, 'Not an image');
    assert.equal((await member.request('GET /me')).body.user.avatarUrl, avatarUrl);
  });

  for (const [description, bytes] of Object.entries(INVALID_IMAGES)) {
    it(`refuses ${description}`, async () => {
      assertError(await uploadAvatar(member, bytes), 400, 'invalid_image');
    });
  }

  it('refuses a file over 5 MB', async () => {
    assertError(
      await uploadAvatar(member, Buffer.alloc(5 * 1024 * 1024 + 1)),
      413,
      'image_too_large',
    );
  });

  it('refuses a file over 5 MB that arrives in chunks over a socket', async () => {
    const baseUrl = await api.app.listen({ host: '127.0.0.1', port: 0 });
    const response = await fetch(`${baseUrl}/me/avatar`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${member.token}` },
      body: createAvatarForm(Buffer.concat([PHOTO], 6 * 1024 * 1024)),
    });
    assert.equal((await response.json()).code, 'image_too_large');
  });

  it('refuses an image over 25 megapixels', async () => {
    const bytes = await createImage(5001, 5000).jpeg().toBuffer();
    assertError(await uploadAvatar(member, bytes), 413, 'image_too_large');
  });

  it('refuses a file under another field name', async () => {
    assertError(await uploadAvatar(member, PHOTO, 'photo'), 400, 'invalid_input');
  });

  for (const [description, body] of Object.entries(MALFORMED_BODIES)) {
    it(`refuses a multipart body with ${description}`, async () => {
      const headers = { 'content-type': 'multipart/form-data; boundary=b' };
      assert.equal((await member.request('PUT /me/avatar', body, headers)).status, 400);
    });
  }
});
