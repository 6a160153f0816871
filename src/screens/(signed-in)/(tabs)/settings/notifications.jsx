import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import SwitchField from "#atoms/SwitchField";
import Text from "#atoms/Text";
import { NOTICE_KINDS } from "#core/inbox/noticeKinds.js";
import { hasPermission } from "#core/organization/permissions.js";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import { useToast } from "#src/store/device.js";
import { useSession } from "#src/store/session.js";
import { describeFailure } from "#src/utils/problems.js";
import { useSaveProfile } from "./api.js";

/** Returns `[mutedKinds, saveMutedKinds]`. A change shows at once, and is undone if saving it fails. */
const useMutedKinds = () => {
  const { user } = useSession();
  const showToast = useToast();
  const saveProfile = useSaveProfile();
  const [unsavedKinds, setUnsavedKinds] = useState(null);
  // Each request replaces the whole list, so they are sent in order.
  const lastRequestRef = useRef(Promise.resolve());
  const saveMutedKinds = (mutedNoticeKinds) => {
    setUnsavedKinds(mutedNoticeKinds);
    lastRequestRef.current = lastRequestRef.current
      .then(() => saveProfile({ mutedNoticeKinds }))
      .catch((problem) => showToast(describeFailure(problem), { tone: "danger" }))
      .then(() => setUnsavedKinds((latest) => (latest === mutedNoticeKinds ? null : latest)));
  };
  return [unsavedKinds ?? user.mutedNoticeKinds, saveMutedKinds];
};

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const { permissions } = useSession().role;
  const [mutedKinds, saveMutedKinds] = useMutedKinds();
  const kinds = Object.keys(NOTICE_KINDS).filter((kind) => hasPermission(permissions, NOTICE_KINDS[kind]));
  return (
    <Screen title={t("settings.notifications")} width="form">
      <Text color="muted">{t("settings.notificationsExplanation")}</Text>
      <SectionCard title={t("settings.notifyMe")}>
        {kinds.map((kind) => (
          <SwitchField
            key={kind}
            padded
            label={t(`notices.${kind}.label`)}
            value={!mutedKinds.includes(kind)}
            onChange={(isOn) =>
              saveMutedKinds(isOn ? mutedKinds.filter((other) => other !== kind) : [...mutedKinds, kind])
            }
          />
        ))}
      </SectionCard>
    </Screen>
  );
};

export default NotificationsScreen;
