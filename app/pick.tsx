export { PlacePickerScreen as default } from '@/components/picker/PlacePickerScreen';
