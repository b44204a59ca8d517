import { Stack } from '../stack';

export const responseRoutes = <Stack.Group>{null}</Stack.Group>;
