import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 120;

const ClearButton = styled(IconButton)`
  margin-right: -10px;
`;

type Props = {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  fill?: boolean;
};

export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value !== '' && (
          <ClearButton
            icon="close"
            label="Clear search"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
