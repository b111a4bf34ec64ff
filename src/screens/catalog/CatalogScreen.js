import BookOpen from 'lucide-react-native/icons/book-open';
import {useState} from 'react';
import CatalogItemCard from '~components/catalog/CatalogItemCard';
import CatalogItemFormSheet from '~components/catalog/CatalogItemFormSheet';
import CatalogList from '~components/catalog/CatalogList';
import {EmptyListPrompt, Screen} from '~components/common';
import {useImportAction} from '~components/csv/useImportAction';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {formatCount} from '~domain/text';
import {useRecords} from '~hooks/store/useRecords';

const CatalogScreen = () => {
  const itemCount = useRecords('catalogItems').length;
  const importAction = useImportAction('catalogItems');
  const requireSubscription = useSubscriptionGuard();
  const [formProps, setFormProps] = useState(null);

  const openForm = props => requireSubscription(() => setFormProps(props));
  const createAction = {label: 'Add an item', onPress: () => openForm({})};

  return (
    <Screen
      isScrollable={false}
      header={
        <TabScreenHeader
          title="Price book"
          subtitle={formatCount(itemCount, 'item')}
          createAction={createAction}
        />
      }>
      <CatalogList
        renderItem={({item: catalogItem}) => (
          <CatalogItemCard
            catalogItem={catalogItem}
            onPress={() => openForm({catalogItem})}
          />
        )}
        emptyPrompt={
          <EmptyListPrompt
            icon={BookOpen}
            title="No prices yet"
            message="Save the labor and parts you charge for most, then add them to a quote with one tap each."
            action={createAction}
            secondaryAction={importAction}
          />
        }
      />
      {formProps && (
        <CatalogItemFormSheet
          {...formProps}
          onClosed={() => setFormProps(null)}
        />
      )}
    </Screen>
  );
};

export default CatalogScreen;
