import { newDayInput, type DayInput } from '@/domain/days/day-input';
import { carriedOver } from '@/domain/days/day-record';

export const dayValues = (values: Partial<DayInput> = {}): DayInput => ({
  ...newDayInput(carriedOver(undefined), () => ''),
  ...values,
});

export const dailyOf = (from: string, to: string | null = null) => ({
  preset: { kind: 'daily', from, to } as const,
});

export const WORDS_150 = [
  'Arrived to find the erector’s two crews welding the moment connections on level two, between grid lines A and D. Checked the posted procedures, the wire in use and the settings on both machines before work began. Preheat was measured with a crayon at each flange, and again between passes. Wind screens went up at nine, when the gusts grew stronger.',
  'Examined sixty-one fillet welds after they had cooled and been brushed, using a gauge set and a hand lamp. One weld at the north brace measured under the size shown on the drawing over about three inches. It was marked in yellow and shown to the foreman, who plans a second pass tomorrow morning. The ultrasonic technician is booked for Thursday, and needs the lift left at the east stair. Decking has been delivered, but will not be spread until the remaining joints below it are seen and signed off.',
].join('\n');
