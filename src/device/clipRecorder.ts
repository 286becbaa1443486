import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions as EncoderOptions,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { ClipRecorder, RecordingOptions } from '@/services/clipRecorder';
import { createRecordingHandle } from './recordingHandle';

// The library's presets are stereo, and its low-quality preset is AMR on Android.
function createEncoderOptions({ sampleRateHz, bitsPerSecond }: RecordingOptions): EncoderOptions {
  return {
    extension: '.m4a',
    numberOfChannels: 1,
    sampleRate: sampleRateHz,
    bitRate: bitsPerSecond,
    isMeteringEnabled: true,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MAX },
    web: {},
  };
}

// Unlike `prepareToRecordAsync`, the constructor does not flatten the platform's options.
function createNativeRecorder({ android, ios, web, ...commonOptions }: EncoderOptions) {
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  return new AudioModule.AudioRecorder({ ...commonOptions, ...platformOptions });
}

export const clipRecorder: ClipRecorder = {
  async prepare(options) {
    if (Platform.OS === 'ios') {
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
    }

    const encoderOptions = createEncoderOptions(options);
    const recorder = createNativeRecorder(encoderOptions);
    try {
      await recorder.prepareToRecordAsync(encoderOptions);
      if (!recorder.uri) throw new Error('The prepared recorder has no file URI.');
      return createRecordingHandle(recorder, recorder.uri, options);
    } catch (error) {
      recorder.release();
      throw error;
    }
  },
};
