export type PickedFile = {
  sizeBytes: number;
  /** Apart from picking, so that an oversized file is refused unread. */
  readText: () => Promise<string>;
};

/** The system's share sheet and file picker. */
export type Files = {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (file: { name: string; text: string }) => Promise<void>;
  /** Resolves to nothing if the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
};
