use std::collections::BTreeMap;

use serde::de::IntoDeserializer;
use serde::de::value::Error as ValueError;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::users::models::Role;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportKind {
    Users,
    Courses,
    Timetable,
}

/// What a column holds.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportField {
    Name,
    FirstName,
    MiddleName,
    LastName,
    Email,
    Role,
    RollNumber,
    Code,
    Title,
    Day,
    Start,
    End,
    Room,
    Faculty,
    Section,
    Year,
    AdditionalSections,
    Route,
    Term,
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI file")]
pub struct ImportUpload {
    /// A CSV or XLSX file of up to 10,485,760 bytes and 50,000 rows.
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ImportQuery {
    /// Defaults to `true`, which saves nothing.
    pub dry_run: Option<bool>,
    /// Assigns columns by zero-based index instead of by header, such as `email:2,name:0`.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    pub mapping: ColumnMapping,
}

#[derive(Default, Deserialize)]
#[serde(try_from = "String")]
pub struct ColumnMapping(pub BTreeMap<ImportField, usize>);

impl TryFrom<String> for ColumnMapping {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let parse_pair = |pair: &str| {
            let (field, index) = pair.split_once(':')?;
            let field: Result<_, ValueError> = ImportField::deserialize(field.into_deserializer());
            Some((field.ok()?, index.parse().ok()?))
        };
        text.split_terminator(',')
            .map(|pair| parse_pair(pair).ok_or_else(|| format!("{pair} is not field:index")))
            .collect::<Result<_, _>>()
            .map(Self)
    }
}

/// The counts of a dry run say what the valid rows would do. Otherwise they say what was saved.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    /// False for a dry run, and whenever `rowErrors` is not empty.
    pub saved: bool,
    pub created_count: usize,
    pub updated_count: usize,
    pub unchanged_count: usize,
    pub refused_count: usize,
    pub error_count: usize,
    /// The first 1,000 errors, by row.
    pub row_errors: Vec<ImportRowError>,
    pub recognised_columns: Vec<RecognisedColumn>,
    pub ignored_columns: Vec<IgnoredColumn>,
    /// Fields that need an entry in `mapping`: required but not found, or found twice.
    pub unresolved_fields: Vec<UnresolvedField>,
    pub new_sections: Vec<ImportSection>,
    /// The first 20 creations and the first 20 updates.
    pub changes: Vec<ImportChange>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportRowError {
    /// The row number that a spreadsheet shows.
    pub row: usize,
    /// The column's header in the file.
    pub column: String,
    pub message: String,
}

#[derive(Serialize, ToSchema)]
pub struct RecognisedColumn {
    pub index: usize,
    pub header: String,
    pub field: ImportField,
    pub label: &'static str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IgnoredColumn {
    pub index: usize,
    pub header: String,
    /// A password column cannot be mapped to a field.
    pub is_password: bool,
}

#[derive(Serialize, ToSchema)]
pub struct UnresolvedField {
    pub field: ImportField,
    pub label: &'static str,
}

#[derive(Serialize, ToSchema)]
pub struct ImportSection {
    pub name: String,
    pub year: i32,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportAction {
    Create,
    Update,
}

#[derive(Serialize, ToSchema)]
pub struct ImportChange {
    pub row: usize,
    pub action: ImportAction,
    pub title: String,
    /// A new record's values, or an updated record's differences.
    pub details: Vec<String>,
}

/// Selects enabled users who have never signed in.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetupCodeExportRequest {
    pub role: Option<Role>,
    pub section_id: Option<Uuid>,
}
