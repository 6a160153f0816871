import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Field from "#atoms/Field";
import SearchField from "#atoms/SearchField";
import { indexBy } from "#core/common/collections.js";
import { groupSchema } from "#core/messages/schemas.js";
import FormField from "#molecules/FormField";
import QueryState from "#molecules/QueryState";
import RecordList from "#molecules/RecordList";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import ContactRow from "#src/components/molecules/messages/ContactRow/ContactRow.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { useSession } from "#src/store/session.js";
import { useAllMembers, useChannel, useContacts, useCreateChannel, useUpdateGroup } from "./api.js";
import { useSearchText } from "./useSearchText.js";
import { useShowChannel } from "./useShowChannel.js";

/** `members` are the group's current members other than the user. */
const GroupForm = ({ name = "", members = [], onSave, ...screenProps }) => {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const contacts = useContacts(search);
  const form = useSchemaForm({
    schema: groupSchema,
    defaultValues: { name, memberIds: members.map(({ id }) => id) },
    onSubmit: onSave,
  });
  const { field, fieldState } = useController({ control: form.control, name: "memberIds" });
  // Members and people found by a search stay listed, even when they work elsewhere in the organization.
  const [pinnedContacts, setPinnedContacts] = useState(members);
  const records = search ? contacts.data : [...indexBy([...pinnedContacts, ...(contacts.data ?? [])]).values()];

  const toggleMember = (contact) => {
    const isMember = field.value.includes(contact.id);
    field.onChange(isMember ? field.value.filter((id) => id !== contact.id) : [...field.value, contact.id]);
    if (search) setPinnedContacts([contact, ...pinnedContacts]);
  };

  const header = (
    <>
      <FormField form={form} name="name" label={t("messages.group.name")} />
      <Field label={t("messages.group.selectedCount", { count: field.value.length })} error={fieldState.error?.message}>
        <SearchField label={t("messages.searchPeople")} {...fieldProps} />
      </Field>
    </>
  );
  return (
    <FormScreen form={form} scroll={false} {...screenProps}>
      <RecordList
        query={contacts}
        records={records}
        header={header}
        empty={{ icon: "people-outline", text: search ? t("noMatches") : t("messages.noContacts") }}
        renderCard={(contact) => (
          <ContactRow
            asCard
            contact={contact}
            isChecked={field.value.includes(contact.id)}
            onPress={() => toggleMember(contact)}
          />
        )}
      />
    </FormScreen>
  );
};

const NewGroupForm = () => {
  const { t } = useTranslation();
  const createChannel = useCreateChannel();
  const showChannel = useShowChannel();
  const createGroup = async (values) => showChannel((await createChannel({ ...values, type: "group" })).id);
  return <GroupForm title={t("messages.group.new")} submitLabel={t("messages.group.create")} onSave={createGroup} />;
};

const EditGroupForm = ({ channelId }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const goBack = useGoBack();
  const channel = useChannel(channelId);
  const members = useAllMembers(channelId, { refetchOnMountOrArgChange: true });
  const updateGroup = useUpdateGroup();
  // Saving replaces the members, so the form must not start from a cached list.
  const [openedAt] = useState(Date.now);
  const currentMembers = members.requestedAt >= openedAt ? members.data : undefined;
  if (!channel.data || !currentMembers) {
    return (
      <Screen title={t("messages.group.edit")}>
        <QueryState query={channel.data ? { ...members, data: undefined } : channel} />
      </Screen>
    );
  }
  return (
    <GroupForm
      title={t("messages.group.edit")}
      name={channel.data.title}
      members={currentMembers.filter(({ id }) => id !== user.id)}
      onSave={(values) => updateGroup(channelId, values).then(goBack)}
    />
  );
};

const GroupScreen = () => {
  const { channelId } = useLocalSearchParams();
  return channelId ? <EditGroupForm channelId={channelId} /> : <NewGroupForm />;
};

export default GroupScreen;
