import type { NavigatorScreenParams } from '@react-navigation/native';

export type TunerStackParams = {
  Tuner: undefined;
  PresetLibrary: undefined;
};

export type ToolsStackParams = {
  Tools: undefined;
  BpmTap: undefined;
  ToneGenerator: undefined;
  FrequencyTable: undefined;
  PracticeTimer: undefined;
  SessionHistory: undefined;
};

export type TabParams = {
  TunerTab: NavigatorScreenParams<TunerStackParams> | undefined;
  Metronome: undefined;
  ToolsTab: NavigatorScreenParams<ToolsStackParams> | undefined;
  Recorder: undefined;
  Settings: undefined;
};

export type PresetEditorParams =
  { mode: 'create' | 'template' } | { mode: 'edit' | 'duplicate'; presetId: string };

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PresetEditor: PresetEditorParams;
  ClipPlayer: { clipId: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootStackParams {}
  }
}
