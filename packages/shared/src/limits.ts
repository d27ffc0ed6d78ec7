export const MB = 1_048_576;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Text limits count Unicode code points. */
export const limits = {
  pageSize: 50,
  search: 200,
  displayName: 40,
  bio: 160,
  passwordMin: 12,
  passwordMax: 256,
  adultAge: 18,
  resendCooldownMs: 60 * SECOND,
  deletionGraceDays: 30,
  groupName: 50,
  groupDescription: 300,
  inviteCode: 8,
  inviteDefaultDays: 7,
  inviteDefaultUses: 50,
  inviteMaxUses: 10_000,
  peopleLookup: 100,
  messageBody: 4000,
  attachmentsPerMessage: 10,
  mentionsPerMessage: 50,
  /** The first gets a card, and the others a title. */
  fetchedLinksPerMessage: 5,
  reactionsPerPerson: 3,
  /** Unread counts stop here, so that counting never walks a long history. */
  unreadCount: 100,
  photoEdge: 2048,
  photoBytes: 10 * MB,
  uploadBytes: 25 * MB,
  /** With its form around it, this stays under the 1 MB that nginx accepts by default. */
  uploadPieceBytes: 960 * 1024,
  url: 2048,
  postText: 2000,
  photosPerPost: 10,
  storyLifetimeMs: 24 * HOUR,
  replyText: 1000,
  planTitle: 100,
  planLocation: 200,
  planNote: 1000,
  pollQuestion: 200,
  pollOptionLabel: 100,
  pollOptionsMin: 2,
  pollOptionsMax: 10,
  albumTitle: 50,
  photosPerAlbumRequest: 50,
} as const;
