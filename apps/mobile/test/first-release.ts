// The fixture is what that release left in storage. Add later ones beside it; never edit it.
import firstRelease from './fixtures/unsent-0.1.0.json';

/** The values, and files in base64, of an Outbox and a draft of 0.1.0, as if written in this chat. */
export async function storedByFirstRelease({ ann, ben, chatId }, serverUrl: string) {
  const { message_id: quoted } = await ann.say('What do we need?');
  const names = { port: new URL(serverUrl).port, ann: ann.id, ben: ben.id, chat: chatId, quoted };
  return JSON.parse(
    Object.entries(firstRelease.names).reduce(
      (text, [name, then]) => text.replaceAll(then, names[name]),
      JSON.stringify(firstRelease),
    ),
  );
}
