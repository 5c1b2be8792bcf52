export { namesOfZone } from '@employee-leave/core/time-zones';
