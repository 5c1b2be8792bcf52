/** What `restore` hands to the code for either engine. */
export interface Restoring {
  /** Makes a checked and migrated copy of the backup, and gives its path. */
  prepareCopy: () => Promise<string>;
  draftFolder: string;
  /** Where existing data is to be saved. Without it, existing data is refused. */
  asidePath?: string;
}

export interface Restored {
  savedAside: boolean;
}
