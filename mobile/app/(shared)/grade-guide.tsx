export { GradeGuideScreen as default } from '@/components/explore/GradeGuideScreen';
