import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import { t } from '@/locales';

import { Text } from './Text';
import { TextInput } from './TextInput';

export function SearchInput({ onChange }: { onChange: (searchText: string) => void }) {
  return (
    <TextInput
      icon="magnify"
      label={t('actions.search')}
      placeholder={t('actions.search')}
      autoCapitalize="none"
      returnKeyType="search"
      onChangeText={onChange}
    />
  );
}

export function NoMatch({ searchText }: { searchText: string }) {
  return (
    <Text color="textSecondary" align="center" style={styles.noMatch}>
      {t('states.noMatch', { text: searchText })}
    </Text>
  );
}

const styles = StyleSheet.create({
  noMatch: { padding: spacing.xxxl },
});
