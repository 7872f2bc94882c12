import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList, TabParamList } from '@/components/navigation/routes';
import { TabBar } from '@/components/navigation/TabBar';
import { useLayout } from '@/hooks/useLayout';

import { CompareScreen } from './comparison/CompareScreen';
import { PhotoPairScreen } from './comparison/PhotoPairScreen';
import { ExportScreen } from './folders/ExportScreen';
import { FolderDetailScreen } from './folders/FolderDetailScreen';
import { FoldersScreen } from './folders/FoldersScreen';
import { CaptureScreen } from './records/CaptureScreen';
import { PhotoViewerScreen } from './records/PhotoViewerScreen';
import { RecordDetailScreen } from './records/RecordDetailScreen';
import { RecordEditScreen } from './records/RecordEditScreen';
import { RecordGroupScreen } from './records/RecordGroupScreen';
import { MeasurementItemEditScreen } from './settings/MeasurementItemEditScreen';
import { MeasurementItemsScreen } from './settings/MeasurementItemsScreen';
import { SettingsScreen } from './settings/SettingsScreen';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<RootStackParamList>();

function TabNavigator() {
  const { hasRail } = useLayout();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Folders" component={FoldersScreen} />
      <Tabs.Screen name="Compare" component={CompareScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FolderDetail" component={FolderDetailScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="RecordEdit" component={RecordEditScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="RecordGroup" component={RecordGroupScreen} />
      <Stack.Screen name="SettingsFromRecord" component={SettingsScreen} />
      <Stack.Screen name="MeasurementItems" component={MeasurementItemsScreen} />
      <Stack.Screen name="MeasurementItemEdit" component={MeasurementItemEditScreen} />
      <Stack.Group screenOptions={{ animation: 'fade' }}>
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="PhotoPair" component={PhotoPairScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
