import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IMPORT_KINDS, IMPORT_PERMISSIONS } from "#core/imports/kinds.js";
import { mergeMappings } from "#core/imports/mapping.js";
import ChipBar from "#molecules/ChipBar";
import InlineMessage from "#molecules/InlineMessage";
import Screen from "#shell/Screen";
import CommitBar from "#src/components/molecules/imports/CommitBar/CommitBar.jsx";
import ImportPreview from "#src/components/molecules/imports/ImportPreview/ImportPreview.jsx";
import ImportResult from "#src/components/molecules/imports/ImportResult/ImportResult.jsx";
import SourceCard from "#src/components/molecules/imports/SourceCard/SourceCard.jsx";
import SourcePicker from "#src/components/molecules/imports/SourcePicker/SourcePicker.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { pickFiles } from "#src/services/files.js";
import { usePermission, useRestaurant, useSelectedNode, useSelectNode, useSession } from "#src/store/session.js";
import { describeFailure } from "#src/utils/problems.js";
import { useAddRestaurant, useCommitImport } from "./api.js";
import { usePreview } from "./usePreview.js";

const MODULE_BY_KIND = {
  sales: "sales",
  items: "inventory",
  people: "people",
  assets: "equipment",
  recipes: "recipes",
};

const ImportFlow = ({ kind, kindPicker }) => {
  const { t } = useTranslation();
  const { scope } = useSession();
  // A recipe belongs to any node and applies beneath it.
  const nodePicker = kind === "recipes" ? "any" : "restaurant";
  const node = { any: useSelectedNode(), restaurant: useRestaurant() }[nodePicker];
  const selectNode = useSelectNode();
  const restaurantOptions = useNodeOptions({ restaurantsOnly: true });
  const canAddRestaurants = usePermission("hierarchy.edit");
  const addRestaurant = useAddRestaurant();
  const commitImport = useCommitImport();
  const [source, setSource] = useState(null);
  const [committedImport, setCommittedImport] = useState(null);
  const { preview, problem, progress } = usePreview({ kind, nodeId: node.id, source });

  const correctMapping = (changes) =>
    setSource((current) => current && { ...current, mapping: mergeMappings(current.mapping, changes) });

  const [chooseFiles] = useAction(async () => {
    const files = await pickFiles({ multiple: true });
    if (files.length > 0) setSource({ files, mapping: {} });
  });

  const addRestaurants = async (names) => {
    const locations = [];
    try {
      for (const name of names)
        locations.push({ name, nodeId: (await addRestaurant({ name, parentId: scope.nodeId })).id });
    } finally {
      correctMapping({ locations });
    }
  };

  const commitPreview = async (options) => {
    setCommittedImport(await commitImport(preview.id, options));
    setSource(null);
  };

  const openModule = () => {
    const { restaurants } = committedImport.summary;
    const target = restaurants.find(({ nodeId }) => nodeId === node.id) ?? restaurants[0];
    selectNode(target.nodeId);
    setCommittedImport(null);
    router.navigate({ pathname: `/${MODULE_BY_KIND[kind]}`, params: target.to ? { month: target.to } : {} });
  };

  const canRetry = problem && !(problem.status >= 400 && problem.status < 500);
  return (
    <Screen
      title={t(`imports.kinds.${kind}.title`)}
      nodePicker={nodePicker}
      back
      footer={
        preview && <CommitBar key={preview.id} preview={preview} isStale={Boolean(progress)} onCommit={commitPreview} />
      }
    >
      {committedImport && (
        <ImportResult
          result={committedImport.result}
          repeatedRowCount={committedImport.rowCounts.repeated}
          moduleName={t(`navigation.${MODULE_BY_KIND[kind]}`)}
          onOpenModule={openModule}
          onRestart={() => setCommittedImport(null)}
        />
      )}
      {!committedImport && !source && (
        <>
          {kindPicker}
          <SourcePicker kind={kind} onChooseFiles={chooseFiles} onPaste={(text) => setSource({ text, mapping: {} })} />
        </>
      )}
      {source && (
        <SourceCard
          source={source}
          progress={progress}
          onEditText={(text) => setSource({ ...source, text })}
          onClear={() => setSource(null)}
        />
      )}
      {problem && (
        <InlineMessage
          tone="danger"
          text={describeFailure(problem)}
          action={canRetry && { label: t("retry"), onPress: () => setSource({ ...source }) }}
        />
      )}
      {preview && (
        <ImportPreview
          preview={preview}
          isStale={Boolean(progress)}
          restaurantOptions={restaurantOptions}
          onCorrect={correctMapping}
          onAddRestaurants={canAddRestaurants && addRestaurants}
        />
      )}
    </Screen>
  );
};

const ImportScreen = () => {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { permissions } = useSession().role;
  const kinds = IMPORT_KINDS.filter((candidate) => permissions.includes(IMPORT_PERMISSIONS[candidate]));
  const kind = kinds.includes(params.kind) ? params.kind : kinds[0];
  const options = kinds.map((value) => ({ value, label: t(`imports.kinds.${value}.label`) }));
  const kindPicker = (
    <ChipBar
      label={t("imports.kind")}
      options={options}
      value={kind}
      onChange={(value) => router.setParams({ kind: value })}
    />
  );
  return <ImportFlow key={kind} kind={kind} kindPicker={kindPicker} />;
};

export default ImportScreen;
