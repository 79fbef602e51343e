export { GuideEditorScreen as default } from '@/components/explore/GuideEditorScreen';
