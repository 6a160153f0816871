import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "#atoms/SearchField";
import { filterBySearch } from "#core/common/collections.js";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import StarterDialog from "#src/components/molecules/forms/StarterDialog/StarterDialog.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { usePermission, useSelectedNode, useSession } from "#src/store/session.js";
import { useTemplates } from "../api.js";
import { openTemplateEditor } from "../navigation.js";

const openTemplate = ({ id }) => router.push(`/forms/templates/${id}`);

const TemplatesScreen = () => {
  const { t } = useTranslation();
  const { nodes } = useSession().scope;
  const query = useTemplates(useSelectedNode().id);
  const [searchText, setSearchText] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const createAction = usePermission("forms.edit") && {
    icon: "add",
    label: t("forms.templates.create"),
    onPress: () => setIsCreating(true),
  };
  const getNodeName = ({ nodeId }) => nodes.find((node) => node.id === nodeId)?.name ?? t("forms.templates.inherited");
  const hasTemplates = query.data?.length > 0;

  return (
    <Screen title={t("forms.templates.title")} nodePicker="any" scroll={false} actions={[createAction]}>
      <RecordList
        query={query}
        records={filterBySearch(query.data ?? [], searchText, ({ title }) => title)}
        header={hasTemplates && <SearchField value={searchText} onChange={setSearchText} />}
        empty={{
          icon: "documents-outline",
          text: t(hasTemplates ? "noMatches" : "forms.templates.empty"),
          action: createAction,
        }}
        columns={[
          { label: t("forms.log.columns.form"), flex: 2, render: ({ title }) => title },
          { label: t("forms.builder.node"), flex: 2, render: getNodeName },
          { label: t("forms.confidential"), render: ({ confidential }) => t(confidential ? "yes" : "no") },
          { label: t("forms.builder.questions"), align: "right", render: ({ fields }) => String(fields.length) },
        ]}
        onPressRecord={openTemplate}
        renderCard={(template) => (
          <RecordCard
            title={template.title}
            subtitle={`${t("forms.questionCount", { count: template.fields.length })} · ${getNodeName(template)}`}
            tags={[template.confidential && { label: t("forms.confidential"), icon: "lock-closed-outline" }]}
            onPress={() => openTemplate(template)}
          />
        )}
      />
      {isCreating && <StarterDialog onSelect={openTemplateEditor} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
};

export default withPermission(["forms.assign", "forms.edit"], TemplatesScreen);
