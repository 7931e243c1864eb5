import type { ReactNode } from 'react';
import { View } from 'react-native';
import Stack from './Stack';

type Props = { children: ReactNode };

/** Notices above a list. It has no height when every child renders null. */
const ListNotices = ({ children }: Props) => (
  <Stack gap="md">
    {children}
    {/* An empty last child repeats the gap after the last notice. */}
    <View />
  </Stack>
);

export default ListNotices;
