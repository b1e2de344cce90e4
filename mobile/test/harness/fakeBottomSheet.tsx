import { View } from 'react-native';

export {
  FlatList as BottomSheetFlatList,
  View as BottomSheetFooter,
  ScrollView as BottomSheetScrollView,
} from 'react-native';

/** The real sheet needs native layout. The app mounts a sheet only while it is open, so this one is always open. */
export default function FakeBottomSheet({ children, footerComponent: Footer }) {
  return (
    <View>
      {children}
      {Footer && <Footer />}
    </View>
  );
}
