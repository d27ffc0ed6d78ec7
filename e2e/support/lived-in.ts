import { DAY, HOUR } from '@pgc/shared';
import sharp from 'sharp';
import { inChat } from '../../apps/api/test/chatting';
import { at } from '../../apps/api/test/family';
import { makePdf, makeXlsx } from '../../apps/api/test/fixtures';
import { newGroup, type TestServer } from '../../apps/api/test/harness';

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';
export const ARABIC_NAME = 'ليلى عبد الرحمن';

/** Hills under a low sun, in one of several colourings. */
export function drawLandscape(hue: number, width = 1600, height = 1100) {
  const tone = (turn, light) => `hsl(${(hue + turn) % 360}, 48%, ${light}%)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 160 110" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${tone(0, 66)}"/>
    <stop offset="0.7" stop-color="#fbe3b8"/></linearGradient>
    <path d="M0 0h160v110H0z" fill="url(#sky)"/><circle cx="104" cy="44" r="11" fill="#fff6dc"/>
    <path d="M0 70 30 36l22 22 16-12 30 26 34-22 28 20v40H0z" fill="${tone(20, 46)}"/>
    <path d="M0 78h160v32H0z" fill="${tone(0, 56)}"/>
    <path d="M0 72q40 4 76 38H0zM160 84q-30 6-46 26h46z" fill="${tone(320, 24)}"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A group with some of everything in it, long names and right-to-left text included. */
export async function livedInGroup(server: TestServer, site) {
  const names = ['Ann', 'Ben', LONG_NAME, ARABIC_NAME, 'Blocked neighbour', 'Someone waiting'];
  const [owner, ...others] = await Promise.all(names.map((name) => server.newUser(name)));
  const waiting = others.pop();
  const group = await newGroup(owner, ...others);
  const [ann, ben, max, layla, neighbour] = await Promise.all(
    [owner, ...others].map((user) => inChat(user, group.conversation_id)),
  );
  const photo = async (user, hue, ...size) =>
    (await user.upload(await drawLandscape(hue, ...size), `lake-${hue}.jpg`)).id;
  const inDays = (days, hours = 0) =>
    new Date(Date.now() + days * DAY + hours * HOUR).toISOString();

  await ann.call(
    'updateGroup',
    at(group, {
      name: 'The Featherstonehaugh-Cholmondeley family reunion',
      description: 'Everyone, from both sides, and their plans for the summer.',
      join_mode: 'request',
      photo_id: await photo(ann, 190),
    }),
  );
  await layla.call('updateMe', {
    body: { bio: 'أحب المشي والقراءة', avatar_id: await photo(layla, 330) },
  });
  const { code } = await ann.call('createInvite', at(group, {}));
  await waiting.call('joinGroup', { body: { code } });
  await ann.call('block', at(neighbour));
  const quiet = await newGroup(ann, ben);

  await ben.say('Good morning!');
  await neighbour.say('Hidden until asked for');
  const question = await max.say(
    `Is anyone driving up on Friday? ${'Donaudampfschifffahrts'.repeat(3)}`,
  );
  const answer = await ann.say('We are, and there is room for two more', {
    reply_to: question.message_id,
  });
  await layla.say('سأحضر الكعكة يوم السبت، هل يناسبكم ذلك؟');
  await Promise.all([ben.react(answer, '👍'), ann.react(answer, '👍'), max.react(answer, '❤️')]);
  await ben.say('@Ann the view from the cabin', {
    mention_ids: [ann.id],
    attachment_ids: await Promise.all([200, 20, 280].map((hue) => photo(ben, hue))),
  });
  const documents = [
    await ann.upload(makePdf({ pages: 2, text: 'Ferry tickets' }), 'Ferry tickets.pdf'),
    await ann.upload(
      makeXlsx(),
      'Who brings what, and who sleeps where (final, really final).xlsx',
    ),
  ];
  await ann.say('', { attachment_ids: documents.map(({ id }) => id) });
  site.serve('/lake.jpg', await drawLandscape(160, 1200, 630), 'image/jpeg');
  const link = site.page('/walks', {
    title: 'Five easy walks around the lake',
    description: 'From one hour to a whole day, each with a café on the way.',
    image: '/lake.jpg',
  });
  await ben.say(`For Sunday: ${link}`);
  await ben.socket.next('message.updated');

  const thread = await layla.call('openDirect', { body: { user_id: ann.id } });
  await (await inChat(layla, thread.id)).say('مرحبا! كيف حالك؟');

  const story = await layla.call(
    'createPost',
    at(group, {
      kind: 'story',
      text: 'صباح الخير',
      photo_ids: [await photo(layla, 30, 900, 1200)],
    }),
  );
  await max.call('createPost', at(group, { kind: 'story', text: 'On our way' }));
  const post = await ann.call(
    'createPost',
    at(group, {
      kind: 'update',
      text: 'First evening by the water.',
      photo_ids: await Promise.all([10, 210].map((hue) => photo(ann, hue))),
    }),
  );
  await ben.call('likePost', at(post, { liked: true }));
  await max.call('createReply', at(post, { text: 'Wish we were there already' }));
  await layla.call('createReply', at(post, { text: 'ما أجمل هذا المكان!' }));
  const plan = await max.call(
    'createPlan',
    at(group, {
      title: 'Picnic on the far shore',
      starts_at: inDays(3),
      ends_at: inDays(3, 3),
      location: 'The jetty behind the old boathouse, past the second car park',
      note: 'Bring a towel.',
    }),
  );
  await ann.call('answerPlan', at(plan, { answer: 'going' }));
  const poll = await layla.call(
    'createPoll',
    at(group, {
      question: 'What shall we cook on Saturday?',
      options: ['Fish', 'منسف', 'Whatever is left in the fridge after Friday, with bread'],
      closes_at: inDays(2),
    }),
  );
  for (const [user, choice] of [
    [ann, 1],
    [ben, 1],
    [max, 0],
  ])
    await user.call('vote', at(poll, { option_ids: [poll.options[choice].id] }));
  const album = await ann.call('createAlbum', at(group, { title: 'Summer at the lake' }));
  await ben.call(
    'createAlbum',
    at(group, { title: 'Old photographs that nobody has sorted out yet' }),
  );
  await ann.call(
    'addAlbumPhotos',
    at(album, {
      photo_ids: await Promise.all([0, 60, 120, 240, 300].map((hue) => photo(ann, hue))),
    }),
  );

  return { ann, layla, waiting, group, quiet, code, thread, post, story, plan, poll, album };
}
