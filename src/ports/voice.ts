/** One of the device's voices. */
export interface Speaker {
  /** Reads the text aloud, and tells how that ended. It never rejects. */
  say(text: string): Promise<'finished' | 'stopped' | 'failed'>;
  stop(): void;
}

export interface Voice {
  /**
   * A speaker of a language, such as "en", that works on the device itself. Null where there is
   * none: a voice that would send the words to a server is never offered.
   */
  findSpeaker(language: string): Promise<Speaker | null>;
}
