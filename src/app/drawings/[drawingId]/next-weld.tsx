export { NextWeldScreen as default } from '@/features/map/quick-pin/next-weld-screen';
