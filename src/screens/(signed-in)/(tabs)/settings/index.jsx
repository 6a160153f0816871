import Constants from "expo-constants";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Avatar from "#atoms/Avatar";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import { isOwnerRole } from "#core/organization/roles.js";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import OptionDialog from "#molecules/OptionDialog";
import RecordCard from "#molecules/RecordCard";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import ProfileDialog from "#src/components/molecules/organization/ProfileDialog/ProfileDialog.jsx";
import { useSignInOptions } from "#src/screens/(signed-out)/api.js";
import { useAction } from "#src/hooks/useAction.js";
import { useOutboxEntries } from "#src/store/outbox/hooks.js";
import { preferencesChanged } from "#src/store/preferencesSlice.js";
import { usePermission, useSession } from "#src/store/session.js";
import { signOut } from "#src/store/sessionActions.js";
import { getRoleName } from "#src/utils/roles.js";
import { useDownloadExport, useSaveProfile } from "./api.js";

const OrganizationSection = () => {
  const { t } = useTranslation();
  const { role, scope, organization } = useSession();
  const downloadExport = useDownloadExport();
  const [isExporting, setIsExporting] = useState(false);
  const isAtRoot = scope.nodes[0].type === "organization";
  return (
    <>
      <SectionCard title={organization.name}>
        {isAtRoot && (
          <ListRow
            icon="business-outline"
            title={t("settings.organization")}
            subtitle={t("settings.organizationHint")}
            onPress={() => router.push("/settings/organization")}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t("settings.apiKeys")}
          subtitle={t("settings.apiKeysHint")}
          onPress={() => router.push("/settings/api-keys")}
        />
        {isAtRoot && isOwnerRole(role) && (
          <ListRow
            icon="download-outline"
            title={t("settings.export")}
            subtitle={t("settings.exportHint")}
            onPress={() => setIsExporting(true)}
          />
        )}
      </SectionCard>
      {isExporting && (
        <ConfirmDialog
          title={t("settings.export")}
          message={t("settings.exportMessage")}
          confirmLabel={t("settings.download")}
          onConfirm={downloadExport}
          onClose={() => setIsExporting(false)}
        >
          <InlineMessage tone="warning" text={t("settings.exportWarning")} />
        </ConfirmDialog>
      )}
    </>
  );
};

const SettingsScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user, role, scope } = useSession();
  const canEditOrganization = usePermission("organization.edit");
  const hasSms = useSignInOptions().data?.hasSms;
  const unsentCount = useOutboxEntries(({ status }) => status === "waiting" || status === "refused").length;
  const saveProfile = useSaveProfile();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const [saveLanguage] = useAction(async (language) => {
    await saveProfile({ language });
    // The device keeps it too, for the sign-in screen.
    dispatch(preferencesChanged({ language }));
  });
  const languageOptions = [
    { value: null, label: t("settings.deviceLanguage") },
    { value: "en", label: "English" },
    { value: "es", label: "Español" },
  ];

  return (
    <Screen title={t("navigation.settings")} width="form">
      <RecordCard
        leading={<Avatar name={user.displayName} size={52} />}
        title={user.displayName}
        subtitle={user.email}
        tags={[{ label: getRoleName(role), tone: "action" }, { label: scope.nodes[0].name }]}
        onPress={() => setDialogName("profile")}
      />
      <SectionCard title={t("settings.account")}>
        <ListRow
          icon="language-outline"
          title={t("settings.language")}
          subtitle={languageOptions.find(({ value }) => value === user.language)?.label}
          onPress={() => setDialogName("language")}
        />
        <ListRow
          icon="notifications-outline"
          title={t("settings.notifications")}
          subtitle={t("settings.notificationsHint")}
          onPress={() => router.push("/settings/notifications")}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t("settings.devices")}
          subtitle={t("settings.devicesHint")}
          onPress={() => router.push("/settings/devices")}
        />
        <ListRow
          icon={unsentCount > 0 ? "cloud-upload-outline" : "cloud-done-outline"}
          tone={unsentCount > 0 ? "warning" : "action"}
          title={t("navigation.sync")}
          subtitle={unsentCount > 0 ? t("sync.waitingCount", { count: unsentCount }) : t("sync.empty")}
          onPress={() => router.navigate("/sync")}
        />
      </SectionCard>
      {canEditOrganization && <OrganizationSection />}
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t("settings.signOut")}
        onPress={() => (unsentCount > 0 ? setDialogName("signOut") : dispatch(signOut()))}
      />
      <Text variant="caption" align="center">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>

      {dialogName === "profile" && (
        <ProfileDialog user={user} hasSms={hasSms} onSave={saveProfile} onClose={closeDialog} />
      )}
      {dialogName === "language" && (
        <OptionDialog
          title={t("settings.language")}
          options={languageOptions}
          value={user.language}
          onSelect={saveLanguage}
          onClose={closeDialog}
        />
      )}
      {dialogName === "signOut" && (
        <ConfirmDialog
          title={t("navigation.sync")}
          message={t("settings.unsentWarning", { count: unsentCount })}
          confirmLabel={t("settings.signOutAnyway")}
          cancelLabel={t("settings.staySignedIn")}
          destructive
          onConfirm={() => dispatch(signOut())}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

export default SettingsScreen;
