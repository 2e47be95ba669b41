import { View } from 'react-native';

/** A browser needs no root for gestures, so Home shows before their library runs. */
export const GestureRoot = ({ children }) => <View style={{ flex: 1 }}>{children}</View>;
