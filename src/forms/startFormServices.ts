import type { AccountContext } from '../services/serviceContext';
import { FormCache } from './FormCache';
import { FormList } from './FormList';

export interface FormServices {
  formCache: FormCache;
  formList: FormList;
}

export async function startFormServices(
  context: AccountContext,
): Promise<FormServices> {
  const formCache = new FormCache(context);
  const formList = new FormList(context);
  await formList.loadFromStorage();
  context.onDispose(
    formCache.onFormStored((form, source) =>
      formList.updateFromForm(form, source),
    ),
  );
  return { formCache, formList };
}
