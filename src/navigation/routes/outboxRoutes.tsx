import { Stack } from '../stack';

export const outboxRoutes = <Stack.Group>{null}</Stack.Group>;
