// Naming the parts here lets the browser build leave out the rest of the library.
export { default as BottomSheet, BottomSheetScrollView } from '@gorhom/bottom-sheet';
