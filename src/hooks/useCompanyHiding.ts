import { getErrorMessage, toApiError } from '../services/api/apiError';
import type { HiddenCompany } from '../services/api/types';
import { showToast } from '../services/toast';
import {
  companyApi,
  useHideCompanyMutation,
  useListHiddenCompaniesQuery,
  useUnhideCompanyMutation,
} from '../store/api/companyEndpoints';
import { useAppDispatch } from '../store/hooks';

interface CompanyHiding {
  isSubmitting: boolean;
  /** Resolves to false after passing the reason to `showError`. A success offers Undo. */
  setIsHidden: (isHidden: boolean, showError?: (message: string) => void) => Promise<boolean>;
}

function getHidingErrorMessage(error: unknown): string {
  return toApiError(error).code === 'hidden_company_limit_reached'
    ? 'You can’t hide any more companies. Unhide one in your profile first.'
    : getErrorMessage(error);
}

export function useIsCompanyHidden(companyId: string): boolean {
  const { data: hiddenCompanies = [] } = useListHiddenCompaniesQuery();
  return hiddenCompanies.some((company) => company.companyId === companyId);
}

export function useCompanyHiding(companyId: string, companyName: string): CompanyHiding {
  const dispatch = useAppDispatch();
  const [hideCompany, hiding] = useHideCompanyMutation();
  const [unhideCompany, unhiding] = useUnhideCompanyMutation();

  function omitCompany(companies: HiddenCompany[]): HiddenCompany[] {
    return companies.filter((company) => company.companyId !== companyId);
  }

  async function setIsHidden(
    isHidden: boolean,
    showError: (message: string) => void = showToast,
  ): Promise<boolean> {
    const { error } = await (isHidden ? hideCompany(companyId) : unhideCompany(companyId));
    if (error) {
      showError(getHidingErrorMessage(error));
      return false;
    }
    if (!isHidden) dispatch(companyApi.util.updateQueryData('listHiddenCompanies', undefined, omitCompany));
    showToast(`${companyName} is ${isHidden ? 'hidden' : 'no longer hidden'}`, {
      action: { label: 'Undo', onPress: () => setIsHidden(!isHidden) },
    });
    return true;
  }

  return { isSubmitting: hiding.isLoading || unhiding.isLoading, setIsHidden };
}
