import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EditableDraft } from '@/domain/drafts';
import type { MeasurementItemDefinition } from '@/domain/types';

export type TabParamList = {
  Folders: undefined;
  Compare: undefined;
  Settings: undefined;
};

/** One side of the side-by-side viewer: the photos of a cell of the photo grid. */
export interface PhotoPane {
  title: string;
  photos: { recordId: string; path: string; caption: string }[];
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FolderDetail: { folderId: string };
  Export: { folderId: string };
  Capture: { folderId: string; fieldLabel: string | null } | { retakenDraft: EditableDraft };
  /** `awaitsFix`: the photo was just taken, and no current fix was available. */
  RecordEdit: { draft: EditableDraft; awaitsFix?: boolean };
  RecordDetail: { recordId: string };
  RecordGroup: { title: string; recordIds: string[] };
  PhotoViewer: { photoPath: string };
  PhotoPair: { panes: PhotoPane[] };
  /** The Settings tab above a record, so that Back returns to the record. */
  SettingsFromRecord: undefined;
  MeasurementItems: undefined;
  MeasurementItemEdit: { itemId?: string; template?: MeasurementItemDefinition };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges with the library's interface.
    interface RootParamList extends RootStackParamList {}
  }
}
