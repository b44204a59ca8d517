import { Stack } from '../stack';

export const creationRoutes = <Stack.Group>{null}</Stack.Group>;
