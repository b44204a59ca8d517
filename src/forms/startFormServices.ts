import type { AccountContext } from '../services/serviceContext';
import { FormCache } from './FormCache';
import { FormCreator } from './FormCreator';
import { FormList } from './FormList';

export interface FormServices {
  formCache: FormCache;
  formCreator: FormCreator;
  formList: FormList;
}

export async function startFormServices(
  context: AccountContext,
): Promise<FormServices> {
  const formCache = new FormCache(context);
  const formList = new FormList(context);
  const formCreator = new FormCreator({ ...context, formCache, formList });
  await Promise.all([
    formList.loadFromStorage(),
    formCreator.loadFromStorage(),
  ]);
  context.onDispose(
    formCache.onFormStored((form, source) =>
      formList.updateFromForm(form, source),
    ),
  );
  return { formCache, formCreator, formList };
}
