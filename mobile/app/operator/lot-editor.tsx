export { LotEditorScreen as default } from '@/components/lot-editor/LotEditorScreen';
