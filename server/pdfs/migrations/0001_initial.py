import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [("songs", "0001_initial")]

    operations = [
        migrations.CreateModel(
            name="PdfFile",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("key", models.UUIDField()),
                ("size_bytes", models.PositiveIntegerField()),
                ("storage_name", models.CharField()),
                ("unstored_content", models.BinaryField(null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "song",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="pdf_files",
                        to="songs.song",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("unstored_content__isnull", False)),
                        fields=["id"],
                        name="pdf_file_unstored",
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("song", "key"), name="pdf_file_key_is_unique")
                ],
            },
        ),
    ]
