import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a single record directly, and several as a list. */
export function useOpenRecords(): (title: string, recordIds: string[]) => void {
  const navigation = useNavigation();
  return (title, recordIds) => {
    const [recordId] = recordIds;
    if (recordId && recordIds.length === 1) navigation.navigate('RecordDetail', { recordId });
    else navigation.navigate('RecordGroup', { title, recordIds });
  };
}
