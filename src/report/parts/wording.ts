export { instantInFull } from '@/domain/dates';
export { fullDrawingName, shortDrawingName } from '@/domain/wording';
