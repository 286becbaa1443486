export interface PlaybackListener {
  /** Called about ten times a second during playback. */
  onProgress(positionMs: number): void;
  /** Called at the end of the clip, unless it loops. */
  onFinish(): void;
  /** Called when the system pauses playback, as iOS does when headphones are unplugged. */
  onPause?(): void;
  onError(error: Error): void;
}

export interface PlaybackHandle {
  play(): void;
  seekTo(positionMs: number): Promise<void>;
  setLoop(isLooping: boolean): void;
  getPositionMs(): number;
  /** Stops playback and frees the native player. No listener is called after this. */
  release(): void;
}

export interface ClipPlayer {
  /** Loads a clip, paused at its start. Rejects if it cannot be loaded. */
  load(uri: string, listener: PlaybackListener): Promise<PlaybackHandle>;
  /**
   * Resolves with `null` only when the decoder reports the file as unplayable. Rejects when the
   * result is unknown, such as after a timeout, so that the caller does not delete a valid file.
   */
  readDurationMs(uri: string): Promise<number | null>;
}
