import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import SearchField from "#atoms/SearchField";
import ListRow from "#molecules/ListRow";
import RecordList from "#molecules/RecordList";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import ContactRow from "#src/components/molecules/messages/ContactRow/ContactRow.jsx";
import { useContacts } from "./api.js";
import { useSearchText } from "./useSearchText.js";
import { useShowDirectChannel } from "./useShowChannel.js";

const NewMessageScreen = () => {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const contacts = useContacts(search);
  const showDirectChannel = useShowDirectChannel();

  const header = (
    <>
      <SearchField label={t("messages.searchPeople")} {...fieldProps} />
      <SectionCard>
        <ListRow icon="people-outline" title={t("messages.group.new")} onPress={() => router.push("/messages/group")} />
      </SectionCard>
    </>
  );
  return (
    <Screen title={t("messages.new")} width="form" scroll={false}>
      <RecordList
        query={contacts}
        header={header}
        empty={{ icon: "people-outline", text: search ? t("noMatches") : t("messages.noContacts") }}
        renderCard={(contact) => <ContactRow asCard contact={contact} onPress={() => showDirectChannel(contact.id)} />}
      />
    </Screen>
  );
};

export default NewMessageScreen;
