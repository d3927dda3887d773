import { useEffect, useState } from "react";
import type { PermissionService, PermissionState } from "@/services/permissions";
import { useServices } from "@/services/ServicesContext";

/** `state` is null until it is known. It is read again on return from the system settings. */
export function usePermission(service: PermissionService) {
  const { addResumeListener } = useServices();
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    const refreshState = () => void service.getPermission().then(setState);
    refreshState();
    return addResumeListener(refreshState);
  }, [service, addResumeListener]);

  async function requestPermission() {
    const answer = await service.requestPermission();
    setState(answer);
    return answer;
  }

  return { state, requestPermission };
}
