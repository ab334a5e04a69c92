import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { waitForBlockedStatement } from '../../../../test/support/locks.js';
import { createImage, uploadPhoto } from '../../../../test/support/photos.js';
import { startTestServer } from '../../../../test/support/server.js';
import { lockUser } from './queries.js';

const jpeg = await createImage().jpeg().toBuffer();
const server = await startTestServer();
after(server.stop);

const MAX_BYTES = 10 * 1024 ** 2;
const TOO_LARGE = {
  status: 413,
  code: 'photoTooLarge',
  details: { megabytes: 10, megapixels: 50 },
};

const downloadPhoto = ({ photoUrl }) =>
  server.anonymous.http.get(photoUrl, { responseType: 'arraybuffer' });

const uploadAndDownload = async (bytes) => {
  const response = await downloadPhoto(await uploadPhoto(await server.signUp(), bytes));
  return sharp(response.data);
};

for (const inputFormat of ['jpeg', 'png', 'webp', 'gif']) {
  test(`a ${inputFormat} upload is stored as a 320 px square JPEG`, async () => {
    const stored = await uploadAndDownload(await createImage().toFormat(inputFormat).toBuffer());
    const { format, width, height } = await stored.metadata();
    assert.deepEqual({ format, width, height }, { format: 'jpeg', width: 320, height: 320 });
  });
}

test('EXIF metadata is stripped', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 51/1 0/1' } };
  const upload = await createImage().withExif(exif).jpeg().toBuffer();
  assert.ok((await sharp(upload).metadata()).exif);
  const stored = await uploadAndDownload(upload);
  assert.equal((await stored.metadata()).exif, undefined);
});

test('the EXIF orientation is applied', async () => {
  const blackAboveRed = createImage(400, 200).extend({ top: 200, background: 'black' });
  const upsideDown = await blackAboveRed.withMetadata({ orientation: 3 }).jpeg().toBuffer();
  const [topLeftRed] = await (await uploadAndDownload(upsideDown)).raw().toBuffer();
  assert.ok(topLeftRed > 200);
});

for (const [description, bytes] of [
  ['an empty file', ''],
  ['a text file', 'not a photo'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2)],
]) {
  test(`${description} is rejected`, async () => {
    await assert.rejects(uploadPhoto(await server.signUp(), bytes), {
      status: 400,
      code: 'notAPhoto',
    });
  });
}

test('a file of exactly 10 MB is accepted', async () => {
  assert.ok((await uploadPhoto(await server.signUp(), Buffer.concat([jpeg], MAX_BYTES))).photoUrl);
});

test('a file over 10 MB is rejected', async () => {
  const user = await server.signUp();
  for (const byteCount of [MAX_BYTES + 1, 3 * MAX_BYTES]) {
    await assert.rejects(uploadPhoto(user, Buffer.concat([jpeg], byteCount)), TOO_LARGE);
  }
});

test('a small file with over 50 megapixels is rejected', async () => {
  const upload = await createImage(10_000, 5001).png({ compressionLevel: 1 }).toBuffer();
  assert.ok(upload.length < MAX_BYTES);
  await assert.rejects(uploadPhoto(await server.signUp(), upload), TOO_LARGE);
});

test('a rejected upload keeps the current photo', async () => {
  const user = await server.signUp();
  const profile = await uploadPhoto(user, jpeg);
  await assert.rejects(uploadPhoto(user, 'not a photo'));
  assert.equal((await downloadPhoto(profile)).status, 200);
});

test('replacing a photo invalidates its URL', async () => {
  const user = await server.signUp();
  const previousProfile = await uploadPhoto(user, jpeg);
  await uploadPhoto(user, jpeg);
  assert.equal((await downloadPhoto(previousProfile)).status, 404);
});

test('removing a photo invalidates its URL', async () => {
  const user = await server.signUp();
  const previousProfile = await uploadPhoto(user, jpeg);
  await user.delete('/me/photo');
  assert.equal((await downloadPhoto(previousProfile)).status, 404);
});

test("an upload during the account's deletion gets 401", async () => {
  const { db } = server.context;
  const user = await server.signUp();
  let upload;
  await db.runTransaction(async (tx) => {
    await lockUser(tx, user.id);
    await tx.execute(sql`DELETE FROM accounts WHERE user_id = ${user.id}`);
    upload = uploadPhoto(user, jpeg).catch((error) => error);
    await waitForBlockedStatement(db);
  });
  assert.equal((await upload).status, 401);
});
