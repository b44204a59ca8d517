import { Stack } from '../stack';

export const runnerRoutes = <Stack.Group>{null}</Stack.Group>;
