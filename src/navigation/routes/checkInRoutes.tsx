import { Stack } from '../stack';

export const checkInRoutes = <Stack.Group>{null}</Stack.Group>;
