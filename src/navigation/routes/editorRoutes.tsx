import { Stack } from '../stack';

export const editorRoutes = <Stack.Group>{null}</Stack.Group>;
