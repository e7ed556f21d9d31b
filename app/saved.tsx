export { SavedQuestsScreen as default } from '@/components/questLists/SavedQuestsScreen';
