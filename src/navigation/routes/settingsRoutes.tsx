import { Stack } from '../stack';

export const settingsRoutes = <Stack.Group>{null}</Stack.Group>;
